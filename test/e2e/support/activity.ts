import { getButton, getField } from './locators';
import { expect } from './test';

/** Logs an activity from the History screen. `fields` maps labels to the text to type. */
export async function logActivity(page, fields) {
  await getButton(page, 'Log activity').click();
  for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}
