import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import IdCard from 'lucide-react-native/icons/id-card';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Icon } from '@/components/ui/theme';
import type { Notice } from '@/domain/notices/schemas';
import { useFormatter } from '@/hooks/core/useFormatter';
import { describeNotice } from '@/utility/describeNotice';

type NoticeTarget = NonNullable<Notice['target']>;

const TARGET_ICONS: Record<NoticeTarget['kind'], Icon> = {
  booking: Ticket,
  session: CalendarClock,
  membership: IdCard,
  business: Store,
  group: Users,
};

export function NoticeRow({ notice, isNew }: { notice: Notice; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const { title, body } = describeNotice(notice);
  const { target } = notice;

  function openTarget({ kind, id }: NoticeTarget): void {
    switch (kind) {
      case 'booking':
        return navigation.navigate('BookingDetail', { bookingId: id });
      case 'session':
        return navigation.navigate('BookSession', { sessionId: id });
      case 'membership':
        return navigation.navigate('MembershipDetail', { membershipId: id });
      case 'business':
        return navigation.navigate('BusinessPage', { businessId: id });
      case 'group':
        return navigation.navigate('Group', { groupId: id });
    }
  }

  return (
    <Row
      title={title}
      subtitle={body}
      leading={
        <View className="self-start">
          <IconTile
            icon={target ? TARGET_ICONS[target.kind] : Bell}
            tone={isNew ? 'brand' : 'neutral'}
          />
        </View>
      }
      onPress={target ? () => openTarget(target) : undefined}>
      {isNew && <Pill label={t('notices.new')} tone="brand" />}
      <Text variant="caption" color="muted" className="self-center">
        {formatDateTime(notice.createdAt)}
      </Text>
    </Row>
  );
}
