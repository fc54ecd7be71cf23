import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { JoinRequestRow } from '@/components/community/JoinRequestRow';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { useJoinRequests } from '@/hooks/community/useGroups';

export function JoinRequestsScreen({ route }: ScreenProps<'JoinRequests'>): ReactNode {
  const { t } = useTranslation();
  const requests = useJoinRequests(route.params.groupId);
  return (
    <Page title={t('community.requests.title')} layout="fill">
      <List
        source={requests}
        renderItem={(request) => <JoinRequestRow key={request.id} request={request} />}
        empty={{
          icon: UserCheck,
          title: t('community.requests.emptyTitle'),
          message: t('community.requests.emptyMessage'),
        }}
      />
    </Page>
  );
}
