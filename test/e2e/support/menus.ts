import { getButton } from './locators';
import { expect } from './test';

export async function chooseMenuAction(page, itemName, actionName) {
  await getButton(page, `Options for ${itemName}`).click();
  const menu = page.getByRole('dialog', { name: itemName, exact: true });
  await menu.getByRole('button', { name: actionName }).click();
  await expect(menu).toHaveCount(0);
}
