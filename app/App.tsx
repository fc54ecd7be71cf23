import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/ui/keyboardController';
import { Spinner } from '@/components/ui/Spinner';
import { ToastHost } from '@/components/ui/Toast';
import { useDeletedAccountCleanup } from '@/hooks/auth/useDeletedAccountCleanup';
import { useIdentityListener } from '@/hooks/auth/useIdentityListener';
import { i18n } from '@/locales/i18n';
import { queryClient } from '@/store/queryClient';
import { SignedOutNavigator } from './auth/SignedOutNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';

// On the web this is a separate file, which is not downloaded before sign-in.
const SignedInApp = lazy(() => import('./SignedInApp'));

const FONTS = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

function AppContent(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const identity = useIdentityListener();
  useDeletedAccountCleanup();

  if (identity === undefined || !(areFontsLoaded || fontError)) return <LaunchScreen />;
  if (identity === null) return <SignedOutNavigator />;
  return (
    <Suspense fallback={<Spinner />}>
      <SignedInApp key={identity.userId} userId={identity.userId} />
    </Suspense>
  );
}

export function App(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="dark" />
            <View className="flex-1 justify-center bg-white">
              <ErrorBoundary>
                <AppContent />
              </ErrorBoundary>
            </View>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
