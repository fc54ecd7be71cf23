import { getTestConfig } from '@/dev/stack/config';
import { fetchMails } from '@/test/support/mailbox';
import { extractCode } from '@/test/support/signInCodes';
import { getButton, getField } from './locators';

export async function fetchLatestCode(email) {
  const mails = await fetchMails(getTestConfig(), email);
  return extractCode(mails.at(-1));
}

/** Goes from the welcome screen to the code screen, and returns the mailed code. */
export async function requestMailedCode(page, email) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').waitFor();
  return fetchLatestCode(email);
}

export async function signInWithMailedCode(page, email) {
  const code = await requestMailedCode(page, email);
  await getField(page, '6-digit code').fill(code);
}
