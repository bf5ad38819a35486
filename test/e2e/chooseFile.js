import { pressButton } from './preview';

/** Answers the import screen's file chooser with file: a path, or { name, mimeType, buffer }. */
export async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose file');
  await (await chooserPromise).setFiles(file);
}
