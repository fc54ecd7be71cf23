import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserAvatar } from '@/components/images/UserAvatar';
import { DividedList } from '@/components/ui/DividedList';
import { IconTile } from '@/components/ui/IconTile';
import { MenuRow } from '@/components/ui/MenuRow';
import { OptionList, type DescribedOption } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/auth/useAccount';
import { selectActiveClub, switchWorkspace, useWorkspaceStore } from '@/store/workspace';

/** The role switcher. It changes only which workspace this device shows. */
export function WorkspaceSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const clubs = useWorkspaceStore((state) => state.clubs);
  const activeClub = useWorkspaceStore(selectActiveClub);

  const options: DescribedOption<string | null>[] = [
    {
      value: null,
      label: profile.displayName,
      description: t('common.roles.member'),
      leading: <UserAvatar name={profile.displayName} avatarUrl={profile.avatarUrl} />,
    },
    ...clubs.map(({ business, staff }) => ({
      value: business.id,
      label: business.name,
      description: t(`common.roles.${staff.role}`),
      leading: <IconTile icon={Store} tone="neutral" />,
    })),
  ];

  function selectWorkspace(businessId: string | null): void {
    onClose();
    switchWorkspace(businessId);
  }

  function openScreen(name: 'BusinessWizard' | 'Settings'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isOpen={isOpen} title={t('common.workspace.switch')} onClose={onClose}>
      <OptionList
        label={t('common.workspace.switch')}
        options={options}
        value={activeClub?.business.id ?? null}
        onChange={selectWorkspace}
      />
      <DividedList>
        <MenuRow
          icon={Store}
          label={t('common.workspace.createBusiness')}
          onPress={() => openScreen('BusinessWizard')}
        />
        <MenuRow
          icon={Settings}
          label={t('common.workspace.settings')}
          onPress={() => openScreen('Settings')}
        />
      </DividedList>
    </Sheet>
  );
}
