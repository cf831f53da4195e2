/** Answers the import screen's file browser with a path, or with a file's name and content. */
export async function pickCsv(phone, file) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Choose a CSV file');
  await (
    await fileChooser
  ).setFiles(typeof file === 'string' ? file : { mimeType: 'text/csv', ...file });
}
