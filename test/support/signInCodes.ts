import { requestSignInCodeContract, verifySignInCodeContract } from '@/domain/auth/contracts';

export function extractCode(mail) {
  return mail.text.match(/\d{6}/)[0];
}

export function getIncorrectCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

/** Requests a code for `email`, and returns it from the mail that `backend` received. */
export async function requestCode(backend, email, locale = 'en') {
  await backend.call(null, requestSignInCodeContract, { email, locale });
  return extractCode(backend.mails.at(-1));
}

export function verifyCode(backend, email, code, options = {}) {
  return backend.call(null, verifySignInCodeContract, { email, code, ...options });
}
