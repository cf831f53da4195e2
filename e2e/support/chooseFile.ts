import type { Phone } from './Phone';

/** Presses a button and answers the file dialog that it opens. */
export async function chooseFile(phone: Phone, buttonName: string, file) {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooserPromise).setFiles(file);
}
