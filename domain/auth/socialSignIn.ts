export type SocialProvider = 'apple' | 'google';

/** Where the server forwards Apple's response. It is fixed, so that no caller can redirect it. */
export const APPLE_APP_REDIRECT_URI = 'rallyset://apple-sign-in';

/** An OpenID Connect token, which Firebase verifies when it is exchanged. */
export interface ProviderToken {
  provider: SocialProvider;
  idToken: string;
  /** The value whose SHA-256 hash is the token's nonce, for a provider that requires one. */
  rawNonce?: string;
}
