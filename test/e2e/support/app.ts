import { createDeviceStorage } from '@/dev/fixtures/deviceStorage';
import { createLocalPorts } from '@/dev/localPorts';
import { getSmtpUrl, getTestConfig } from '@/dev/stack/config';
import { createId } from '@/functions/core/documents';

const config = getTestConfig();

/** Opens `path` on a device where `account` is signed in, in the workspace of `businessId` if given. */
export async function openApp(page, account, path = '/', businessId = null) {
  const ports = createLocalPorts(config.projectId, getSmtpUrl(config));
  const storage = await createDeviceStorage(ports, config.projectId, account, businessId);
  await page.addInitScript(
    ({ entries, marker }) => {
      // The script runs on every load, and a reload must keep what the app has stored since.
      if (location.origin === 'null' || sessionStorage.getItem(marker)) return;
      sessionStorage.setItem(marker, 'true');
      for (const { name, value } of entries) localStorage.setItem(name, value);
    },
    { entries: storage, marker: createId() }
  );
  await page.goto(path);
}

/** Chooses how the local billing stand-in ends payments: succeeded, failed or cancelled. */
export function setPaymentOutcome(page, outcome) {
  return page.evaluate((value) => localStorage.setItem('localBilling/outcome', value), outcome);
}

export function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
