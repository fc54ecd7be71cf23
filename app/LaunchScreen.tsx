import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Spinner } from '@/components/ui/Spinner';

/** On a phone, the splash screen covers this component until it unmounts. */
export function LaunchScreen(): ReactNode {
  useEffect(() => () => SplashScreen.hide(), []);
  return <Spinner />;
}
