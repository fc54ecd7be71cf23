import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import type { Client } from '@/domain/clients/schemas';
import { AppAccountRow } from './AppAccountRow';

export function ClientContactSection({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const { email, phone } = client;

  function openLink(url: string): void {
    openURL(url).catch(() => showToast(t('clients.detail.linkFailed')));
  }

  return (
    <Section title={t('clients.detail.contact')}>
      {phone !== null && (
        <Row
          title={t('clients.detail.call')}
          subtitle={phone}
          leading={<IconTile icon={Phone} />}
          onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)}
        />
      )}
      {email !== null && (
        <Row
          title={t('clients.detail.sendEmail')}
          subtitle={email}
          leading={<IconTile icon={Mail} />}
          onPress={() => openLink(`mailto:${email}`)}
        />
      )}
      <AppAccountRow client={client} />
    </Section>
  );
}
