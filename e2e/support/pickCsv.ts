import { chooseFile } from './chooseFile';

/** Answers the import screen's file browser with a path, or with a file's name and content. */
export async function pickCsv(phone, file) {
  await chooseFile(
    phone,
    'Choose a CSV file',
    typeof file === 'string' ? file : { mimeType: 'text/csv', ...file },
  );
}
