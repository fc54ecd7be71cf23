import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getApp as getAdminApp } from 'firebase-admin/app';
import { getTestConfig } from '@/dev/stack/config';
import { businessCollection } from '@/domain/business/schemas';
import { getStaffId, staffCollection } from '@/domain/staff/schemas';
import { createId, getDocument } from '@/functions/core/documents';

const { projectId } = getTestConfig();

async function createStoredUser(account) {
  const app = initializeApp({ projectId, apiKey: projectId }, createId());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const token = await getAdminAuth(getAdminApp(projectId)).createCustomToken(account.userId);
  const { user } = await signInWithCustomToken(auth, token);
  const storedUser = user.toJSON();
  await deleteApp(app);
  return storedUser;
}

/** Opens `path` on a device where `account` is signed in, in the workspace of `businessId` if given. */
export async function openApp(page, account, path = '/', businessId = null) {
  const storage = {
    [`firebase:authUser:${projectId}:[DEFAULT]`]: await createStoredUser(account),
    [`rallyset/${account.userId}/workspace`]: {
      version: 1,
      state: {
        clubs: businessId ? [await fetchClub(account, businessId)] : [],
        activeBusinessId: businessId,
      },
    },
  };
  await page.addInitScript(
    ({ entries, marker }) => {
      // The script runs on every load, and a reload must keep what the app has stored since.
      if (location.origin === 'null' || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'true');
      for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
    },
    { entries: Object.entries(storage), marker: createId() }
  );
  await page.goto(path);
}

async function fetchClub(account, businessId) {
  const db = getFirestore(getAdminApp(projectId));
  return {
    business: await getDocument(db, businessCollection, businessId),
    staff: await getDocument(db, staffCollection, getStaffId(businessId, account.userId)),
  };
}

/** Chooses how the local billing stand-in ends payments: succeeded, failed or cancelled. */
export function setPaymentOutcome(page, outcome) {
  return page.evaluate((value) => localStorage.setItem('localBilling/outcome', value), outcome);
}
