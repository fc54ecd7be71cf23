import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { APPLE_CLIENT, GOOGLE_CLIENT_IDS } from '@/config/settings';
import type { ProviderToken, SocialProvider } from '@/domain/auth/socialSignIn';
import { requestAppleToken } from './apple';
import { requestGoogleToken } from './google';

// In a browser the provider redirects a popup to this app, which must pass the result to its opener.
maybeCompleteAuthSession();

export interface ConfiguredProvider {
  name: SocialProvider;
  /** Resolves to null when the user cancels. */
  requestToken(): Promise<ProviderToken | null>;
}

/** Lists the providers that have settings for this platform. */
export function listConfiguredProviders(): ConfiguredProvider[] {
  const providers: ConfiguredProvider[] = [];
  const { servicesId, redirectUrl } = APPLE_CLIENT;
  if (Platform.OS !== 'web' && servicesId && redirectUrl) {
    providers.push({
      name: 'apple',
      requestToken: () => requestAppleToken(servicesId, redirectUrl),
    });
  }

  const googleClientId = Platform.select(GOOGLE_CLIENT_IDS);
  if (googleClientId) {
    providers.push({ name: 'google', requestToken: () => requestGoogleToken(googleClientId) });
  }
  return providers;
}
