import { buildAppleRedirectUrl } from './appleRedirect';

test("only the state and the ID token of Apple's form reach the app", () => {
  const form = { state: 's&1', id_token: 'a.b.c', code: 'secret', redirect_uri: 'other://' };

  expect(buildAppleRedirectUrl(form)).toBe('rallyset://apple-sign-in?state=s%261&id_token=a.b.c');
});

test('a cancellation reaches the app as an error', () => {
  const form = { state: 's', error: 'user_cancelled_authorize' };

  expect(buildAppleRedirectUrl(form)).toContain('?state=s&error=user_cancelled_authorize');
});

test('a malformed form reaches the app as an error', () => {
  expect(buildAppleRedirectUrl('text')).toContain('error=invalid_request');
});
