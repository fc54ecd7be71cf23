import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { showOutcomeToast } from '@/components/ui/showOutcomeToast';
import { inviteClientContract } from '@/domain/clients/contracts';
import type { Client } from '@/domain/clients/schemas';
import { toLocalDate } from '@/domain/core/time';
import { useClub } from '@/hooks/business/useClub';
import { useCallable } from '@/hooks/core/useAction';

/** Says whether the client uses the app, and invites one who does not. */
export function AppAccountRow({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useClub().business;
  const invite = useCallable(inviteClientContract);
  const { id: clientId, businessId, userId, email, invitedAt } = client;
  const leading = <IconTile icon={Smartphone} tone={userId === null ? 'neutral' : 'success'} />;

  async function sendInvitation(): Promise<void> {
    const outcome = await invite.run({ businessId, clientId });
    showOutcomeToast(outcome, t('clients.invite.sent', { email }));
  }

  if (userId !== null) return <Row leading={leading} title={t('clients.invite.linked')} />;
  if (email === null) {
    return (
      <Row
        leading={leading}
        title={t('clients.invite.unlinked')}
        subtitle={t('refusals.client_email_missing')}
        onPress={() => navigation.navigate('ClientEditor', { clientId })}
      />
    );
  }

  const date = invitedAt === null ? null : toLocalDate(invitedAt, timeZone);
  return (
    <Row
      leading={leading}
      title={t('clients.invite.unlinked')}
      subtitle={date ? t('clients.invite.invitedOn', { date }) : null}
      actions={
        <Button
          variant="tinted"
          size="small"
          label={t(date ? 'clients.invite.resend' : 'clients.invite.send')}
          isLoading={invite.isPending}
          onPress={sendInvitation}
        />
      }
    />
  );
}
