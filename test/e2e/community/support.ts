import { drawPicture } from '@/dev/fixtures/drawPicture';
import { getButton } from '../support/locators';
import { chooseMenuAction } from '../support/menus';

export async function attachPhotos(page, buffers = [drawPicture(0, 0.1)]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }))
  );
}

export function choosePostAction(page, author, actionName) {
  return chooseMenuAction(page, `${author.displayName}'s post`, actionName);
}
