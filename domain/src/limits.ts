const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_URL_LENGTH = 2_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_OCR_TEXT_LENGTH = 100_000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_HOME_PRICE_CENTS = 10_000_000_000;
export const MAX_ODOMETER = 9_999_999;
export const MAX_RECURRENCE_INTERVAL = 999;

export const MAX_SPEC_COUNT = 50;
export const MAX_PART_DEPTH = 10;
export const MAX_LINKED_RECORD_COUNT = 100;

export const MAX_BATCH_MUTATION_COUNT = 100;
export const MAX_BATCH_BYTES = 2 * MEGABYTE;
export const MAX_LONG_POLL_SECONDS = 25;

export const MAX_PAGE_COUNT = 20;
export const MAX_PAGE_MEGABYTES = 10;
export const MAX_PAGE_BYTES = MAX_PAGE_MEGABYTES * MEGABYTE;
export const MAX_PAGE_PIXEL_COUNT = 50_000_000;
export const MAX_PDF_MEGABYTES = 25;
export const MAX_PDF_BYTES = MAX_PDF_MEGABYTES * MEGABYTE;
export const PDF_RENDER_TIMEOUT_MS = 40_000;

export const RESTORE_WINDOW_DAYS = 30;

export const MAX_CSV_MEGABYTES = 5;
export const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * MEGABYTE;
export const MAX_CSV_ROW_COUNT = 20_000;
export const MAX_CSV_COLUMN_COUNT = 1_024;
