import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { InboxButton } from '@/components/notices/InboxButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { useProfile } from '@/hooks/auth/useAccount';
import { selectActiveClub, useWorkspaceStore } from '@/store/workspace';
import { WorkspaceSheet } from './WorkspaceSheet';

/** The header of Home and of the dashboard. Pressing it opens the role switcher. */
export function GreetingHeader(): ReactNode {
  const { t } = useTranslation();
  const { displayName, avatarUrl } = useProfile();
  const club = useWorkspaceStore(selectActiveClub);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const [firstName] = displayName.split(' ');
  const workspaceName = club
    ? `${club.business.name} · ${t(`common.roles.${club.staff.role}`)}`
    : t('common.workspace.personal');

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Pressable
        role="button"
        aria-label={t('common.workspace.open', { name: workspaceName })}
        onPress={() => setIsSwitcherOpen(true)}
        className="flex-1 flex-row items-center gap-3 active:opacity-70">
        <UserAvatar name={displayName} avatarUrl={avatarUrl} />
        <View className="flex-1">
          <Text variant="greeting" numberOfLines={1}>
            {t('common.greeting', { name: firstName })}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text variant="label" color="muted" numberOfLines={1} className="shrink">
              {workspaceName}
            </Text>
            <ChevronDown size={16} color={colors.muted} />
          </View>
        </View>
      </Pressable>
      <InboxButton />
      <WorkspaceSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </View>
  );
}
