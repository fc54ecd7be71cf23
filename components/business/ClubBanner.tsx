import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/images/UserAvatar';
import { WorkspaceSheet } from '@/components/navigation/WorkspaceSheet';
import { Button } from '@/components/ui/Button';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/hooks/business/useClub';

/** The current workspace and role, with the role switcher. */
export function ClubBanner(): ReactNode {
  const { t } = useTranslation();
  const { business, staff } = useClub();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <View className="gap-4 overflow-hidden rounded-control bg-brandDeep p-5 md:flex-row md:items-center">
      <HeroGradient />
      <View className="flex-row items-center gap-4 md:flex-1">
        <View className="rounded-full border-2 border-white p-0.5">
          <UserAvatar name={business.name} avatarUrl={business.photos[0] ?? null} size="large" />
        </View>
        <View className="flex-1">
          <Text variant="greeting" color="white" numberOfLines={2}>
            {business.name}
          </Text>
          <Text variant="label" color="white">
            {`${staff.displayName} · ${t(`common.roles.${staff.role}`)}`}
          </Text>
        </View>
      </View>
      <Button
        variant="onHero"
        size="small"
        icon={ArrowLeftRight}
        label={t('common.workspace.switch')}
        onPress={() => setIsSwitcherOpen(true)}
      />
      <WorkspaceSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </View>
  );
}
