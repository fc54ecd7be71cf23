import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/notices/NoticeRow';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { useInbox } from '@/hooks/notices/useNotices';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { notices, isNew } = useInbox(useIsFocused());
  return (
    <Page title={t('notices.title')} actions={null} layout="fill">
      <List
        source={notices}
        renderItem={(notice) => <NoticeRow notice={notice} isNew={isNew(notice)} />}
        empty={{ icon: Bell, title: t('notices.empty.title'), message: t('notices.empty.message') }}
      />
    </Page>
  );
}
