import { useEffect, type ReactNode } from 'react';
import { LoadableView } from '@/components/ui/LoadableView';
import { useEagerIndexing } from '@/hooks/activity/useEagerIndexing';
import { useAccountListeners } from '@/hooks/auth/useAccountListeners';
import { useDeviceData } from '@/hooks/auth/useDeviceData';
import { startSync } from '@/store/records';
import { ProfileSetupScreen } from './auth/ProfileSetupScreen';
import { RootNavigator } from './navigation/RootNavigator';

function ProfileGate({ userId }: { userId: string }): ReactNode {
  const profile = useAccountListeners(userId);
  const hasProfile = Boolean(profile.data);

  // The rules accept records only from an account that has a profile.
  useEffect(() => (hasProfile ? startSync(userId) : undefined), [hasProfile, userId]);
  useEagerIndexing();

  return (
    <LoadableView source={profile}>
      {(user) => (user ? <RootNavigator /> : <ProfileSetupScreen onSaved={profile.reload} />)}
    </LoadableView>
  );
}

export default function SignedInApp({ userId }: { userId: string }): ReactNode {
  const deviceData = useDeviceData(userId);
  return <LoadableView source={deviceData}>{() => <ProfileGate userId={userId} />}</LoadableView>;
}
