import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { emailSchema } from '@/domain/core/fields';
import { runScript } from './runScript';

const USAGE = 'Usage: npm run moderator -- --project PROJECT_ID --email ADDRESS [--revoke]';

runScript(async () => {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      revoke: { type: 'boolean', default: false },
    },
  });
  const email = emailSchema.safeParse(values.email);
  if (!values.project || !email.success) throw new Error(USAGE);

  const auth = getAuth(initializeApp({ projectId: values.project }));
  const user = await auth.getUserByEmail(email.data);
  const moderator = !values.revoke;
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, moderator });
  console.log(
    `Set moderator=${moderator} for ${email.data}. It applies at the next token refresh.`
  );
});
