import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ErrorBanner } from '@/components/ui/Banner';
import { MenuRow, type MenuRowProps } from '@/components/ui/MenuRow';
import { OptionList } from '@/components/ui/OptionList';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/components/ui/theme';
import type { ProfileChanges } from '@/domain/auth/schemas';
import { LOCALES } from '@/domain/core/locale';
import { useProfile } from '@/hooks/auth/useAccount';
import { useProfileUpdate } from '@/hooks/settings/useSettings';
import { UnitOptions } from './UnitOptions';

interface ProfileChoiceRowProps extends Omit<MenuRowProps, 'onPress'> {
  children(saveChoice: (changes: ProfileChanges) => void): ReactNode;
}

/** A menu row that opens a sheet of options, and saves the chosen one at once. */
function ProfileChoiceRow({ children, ...row }: ProfileChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const profileUpdate = useProfileUpdate();

  function closeSheet(): void {
    setIsOpen(false);
    profileUpdate.reset();
  }

  async function saveChoice(changes: ProfileChanges): Promise<void> {
    const outcome = await profileUpdate.run(changes);
    if (outcome.ok) closeSheet();
  }

  return (
    <>
      <MenuRow {...row} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={row.label} onClose={closeSheet}>
        {children(saveChoice)}
        {profileUpdate.isPending && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
        )}
        <ErrorBanner error={profileUpdate.error} />
      </Sheet>
    </>
  );
}

export function UnitsRow(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <ProfileChoiceRow
      icon={Ruler}
      label={t('settings.units.title')}
      description={t(`settings.units.${profile.units}.description`)}>
      {(saveChoice) => (
        <UnitOptions value={profile.units} onChange={(units) => saveChoice({ units })} />
      )}
    </ProfileChoiceRow>
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const label = t('settings.language.title');
  return (
    <ProfileChoiceRow
      icon={Languages}
      label={label}
      description={t(`settings.language.${profile.locale}`)}>
      {(saveChoice) => (
        <OptionList
          label={label}
          options={LOCALES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
          value={profile.locale}
          onChange={(locale) => saveChoice({ locale })}
        />
      )}
    </ProfileChoiceRow>
  );
}
