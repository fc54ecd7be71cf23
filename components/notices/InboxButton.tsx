import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUnreadNotices } from '@/hooks/notices/useNotices';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnreadNotices = Boolean(useUnreadNotices()?.length);
  return (
    <IconButton
      icon={Bell}
      variant="tinted"
      label={t(hasUnreadNotices ? 'notices.titleWithUnread' : 'notices.title')}
      hasBadge={hasUnreadNotices}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
