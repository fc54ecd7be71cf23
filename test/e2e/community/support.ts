import { drawPicture } from '@/dev/fixtures/drawPicture';
import { getButton } from '../support/locators';

export async function attachPhotos(page, buffers = [drawPicture(0, 0.1)]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (
    await fileChooser
  ).setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer }))
  );
}

export async function choosePostAction(page, author, actionName) {
  await getButton(page, `Options for ${author.displayName}'s post`).click();
  await getButton(page, actionName).click();
}
