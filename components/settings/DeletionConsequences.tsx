import CalendarX from 'lucide-react-native/icons/calendar-x';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const SECTIONS = [
  {
    name: 'removed',
    tone: 'brand',
    items: [
      { name: 'training', icon: Dumbbell },
      { name: 'profile', icon: MessageCircle },
      { name: 'bookings', icon: CalendarX },
      { name: 'memberships', icon: IdCard },
    ],
  },
  {
    name: 'kept',
    tone: 'neutral',
    items: [
      { name: 'clubRecords', icon: ReceiptEuro },
      { name: 'groups', icon: Users },
    ],
  },
] as const;

export function DeletionConsequences(): ReactNode {
  const { t } = useTranslation();
  return SECTIONS.map((section) => (
    <Section key={section.name} title={t(`settings.deleteAccount.${section.name}`)}>
      {section.items.map(({ name, icon }) => (
        <View key={name} className="flex-row gap-3">
          <IconTile icon={icon} tone={section.tone} />
          <View className="flex-1">
            <Text variant="strong">{t(`settings.deleteAccount.items.${name}.title`)}</Text>
            <Text variant="label" color="muted">
              {t(`settings.deleteAccount.items.${name}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  ));
}
