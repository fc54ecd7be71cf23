import { useState } from 'react';
import { exchangeCustomToken, exchangeProviderToken } from '@/api/auth';
import { callFunction } from '@/api/core/callable';
import { requestSignInCodeContract, verifySignInCodeContract } from '@/domain/auth/contracts';
import { Refusal } from '@/domain/core/refusal';
import { useAction, type Action } from '@/hooks/core/useAction';
import { useLocale } from '@/hooks/core/useLocale';
import { isOnline } from '@/utility/connectivity';
import { createId } from '@/utility/createId';
import type { ConfiguredProvider } from '@/utility/socialSignIn/providers';

/** Mails a code to the given address, in the language that the app is showing. */
export function useCodeRequest(): Action<string, null> {
  const locale = useLocale();
  return useAction((email) => callFunction(requestSignInCodeContract, { email, locale }));
}

export function useCodeSignIn(email: string): Action<string, void> {
  // One ID for every attempt, so that the code still works if the token exchange is interrupted.
  const [requestId] = useState(createId);
  return useAction(async (code) => {
    const reply = await callFunction(verifySignInCodeContract, { requestId, email, code });
    await exchangeCustomToken(reply.customToken);
  });
}

export function useSocialSignIn(): Action<ConfiguredProvider, void> {
  return useAction(async (provider) => {
    if (!isOnline()) throw new Refusal('offline');
    const token = await provider.requestToken();
    if (token) await exchangeProviderToken(token);
  });
}
