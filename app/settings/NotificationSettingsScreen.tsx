import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { DividedList } from '@/components/ui/DividedList';
import { Page } from '@/components/ui/Page';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PREFERENCE_NAMES, type PreferenceName } from '@/domain/settings/schemas';
import { usePreferences } from '@/hooks/auth/useAccount';
import { usePreferenceUpdate } from '@/hooks/settings/useSettings';
import { localNotifications } from '@/utility/localNotifications';

const ANDROID_14_API_LEVEL = 34;

function DeliveryHint(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return <Banner message={t('settings.notifications.browserHint')} />;
  return (
    <Banner
      message={t('settings.notifications.phoneHint')}
      action={{
        label: t('settings.notifications.openSystemSettings'),
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}

/** From Android 14, only the user can allow the exact alarms that end a rest on time. */
function ExactAlarmHint(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14_API_LEVEL) return null;
  return (
    <Banner
      message={t('settings.notifications.exactAlarmHint')}
      action={{
        label: t('settings.notifications.allowExactAlarms'),
        onPress: () => void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
      }}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const preferenceUpdate = usePreferenceUpdate();

  function setPreference(name: PreferenceName, isEnabled: boolean): void {
    if (isEnabled && name !== 'noticeEmails') localNotifications.requestPermission();
    void preferenceUpdate.run({ name, isEnabled });
  }

  return (
    <Page title={t('settings.notifications.title')}>
      <DividedList>
        {PREFERENCE_NAMES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`settings.notifications.${name}.label`)}
            description={t(`settings.notifications.${name}.description`)}
            value={preferences[name]}
            onChange={(isEnabled) => setPreference(name, isEnabled)}
          />
        ))}
      </DividedList>
      <ErrorBanner error={preferenceUpdate.error} />
      <DeliveryHint />
      {preferences.restTimerAlerts && <ExactAlarmHint />}
    </Page>
  );
}
