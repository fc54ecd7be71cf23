import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/auth/Logo';
import { WelcomePager } from '@/components/auth/WelcomePager';
import { ErrorBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useSocialSignIn } from '@/hooks/auth/useSignIn';
import { listConfiguredProviders, type ConfiguredProvider } from '@/utility/socialSignIn/providers';
import type { SignedOutScreenProps } from './params';

function LanguageToggle(): ReactNode {
  const { t, i18n } = useTranslation();
  const otherLocale = i18n.language === 'en' ? 'es' : 'en';
  return (
    <Touchable
      onPress={() => void i18n.changeLanguage(otherLocale)}
      className="min-h-11 flex-row items-center gap-1.5">
      <Languages size={18} color={colors.white} />
      <Text variant="labelStrong" color="white">
        {t(`settings.language.${otherLocale}`)}
      </Text>
    </Touchable>
  );
}

function SocialSignInButton({ provider }: { provider: ConfiguredProvider }): ReactNode {
  const { t } = useTranslation();
  const signIn = useSocialSignIn();
  return (
    <>
      <Button
        variant="secondary"
        label={t(`auth.welcome.continueWith.${provider.name}`)}
        isLoading={signIn.isPending}
        onPress={() => signIn.run(provider)}
      />
      <ErrorBanner error={signIn.error} />
    </>
  );
}

export function WelcomeScreen({ navigation }: SignedOutScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      className="flex-1 bg-ink"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className="w-full max-w-page flex-row items-center justify-between self-center px-4 py-3">
          <Logo color="white" />
          <LanguageToggle />
        </View>
        <WelcomePager />
        <View className="w-full max-w-page gap-3 self-center px-4 pb-4 pt-2">
          <Button
            label={t('auth.welcome.signUp')}
            onPress={() => navigation.navigate('Email', { intent: 'signUp' })}
          />
          {listConfiguredProviders().map((provider) => (
            <SocialSignInButton key={provider.name} provider={provider} />
          ))}
          <Button
            variant="onDark"
            label={t('auth.welcome.signIn')}
            onPress={() => navigation.navigate('Email', { intent: 'signIn' })}
          />
        </View>
      </ScrollView>
    </View>
  );
}
