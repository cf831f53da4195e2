/** The size of a ZIP's end-of-central-directory record when the archive has no comment. */
const TAIL_BYTE_COUNT = 22;
const ZIP_END_SIGNATURE = 'PK\x05\x06';
const PDF_END_MARKER = '%%EOF\n';

/** The last bytes of a file after `chunk` is appended, one character per byte. */
export function appendToTail(tail: string, chunk: Uint8Array): string {
  return (tail + String.fromCharCode(...chunk.subarray(-TAIL_BYTE_COUNT))).slice(-TAIL_BYTE_COUNT);
}

/** Whether `tail` ends a PDF or a ZIP as the server writes them. */
export function isFileTrailer(tail: string): boolean {
  return tail.endsWith(PDF_END_MARKER) || tail.startsWith(ZIP_END_SIGNATURE);
}
