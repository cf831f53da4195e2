import {
  CsvFileError,
  DomainError,
  type ErrorCode,
  MAX_PAGE_COUNT,
  MAX_PAGE_MEGABYTES,
  MAX_PART_DEPTH,
  MAX_PDF_MEGABYTES,
  RESTORE_WINDOW_DAYS,
} from '@gable/domain';

import { ApiError } from '../services/api/ApiClient';
import { NetworkError } from '../services/api/apiTransport';
import { StorageWriteError } from '../services/storage/keyValueStorage';
import { ACCESS_LOST_CODE } from '../services/sync/MutationQueue';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Try again.';

const MESSAGE_BY_ERROR_CODE: Record<string, string> = {
  invalid_input: 'One of the details isn’t valid.',
  missing_reference: 'It’s linked to something that wasn’t saved.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  invalid_credentials: 'That email and password don’t match.',
  invalid_code: 'That code isn’t right, or it has expired. Check it, or get a new one.',
  sign_in_link_expired: 'That link has expired or was already used. Ask for a new one.',
  password_reset_expired: 'Too much time has passed. Get a new code to set your password.',
  owner_only: 'Only the owner can do that.',
  email_unconfirmed: 'Confirm your email first.',
  already_member: 'This person is already a member.',
  invite_pending: 'They need to accept the invite first.',
  owner_cannot_leave: 'Make someone else the owner first.',
  shared_homes_remain: 'Transfer or delete the homes that you share first.',
  not_found: 'It no longer exists.',
  email_taken: 'This email already has an account.',
  duplicate_id: 'It was already added.',
  part_cycle: 'An item can’t be a part of one of its own parts.',
  part_depth_exceeded: `Parts can be nested up to ${MAX_PART_DEPTH} levels deep.`,
  invalid_status_transition: 'Only a scheduled project can be marked done or cancelled.',
  restore_window_expired: `It was deleted more than ${RESTORE_WINDOW_DAYS} days ago.`,
  share_expired: 'This link has expired.',
  payload_too_large: 'It’s too large to send.',
  invalid_jpeg: 'This page’s image is damaged. Scan it again.',
  invalid_pdf: 'This file isn’t a PDF.',
  page_count_exceeded: `A document can have up to ${MAX_PAGE_COUNT} pages.`,
  page_too_large: `This page is too large. A page can be up to ${MAX_PAGE_MEGABYTES} MB.`,
  pdf_too_large: `This PDF is too large. A PDF can be up to ${MAX_PDF_MEGABYTES} MB.`,
  storage_allowance_exceeded: 'The storage for this home is full. Its owner needs more space.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  internal_error: 'Gable’s server is having trouble. Try again in a moment.',
  [ACCESS_LOST_CODE]: 'You no longer have access to this home.',
} satisfies Record<ErrorCode | typeof ACCESS_LOST_CODE, string>;

export function describeErrorCode(code: string): string {
  return MESSAGE_BY_ERROR_CODE[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Whether `error` is a refusal or an outage, as opposed to a fault of the app. */
export function isExpectedError(error: unknown): boolean {
  return [NetworkError, ApiError, DomainError, StorageWriteError, CsvFileError].some(
    (errorClass) => error instanceof errorClass,
  );
}

/** The sentence that the user reads for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return error.reason === 'timeout'
      ? 'This is taking too long. Check your connection and try again.'
      : 'You’re offline. This needs a connection.';
  }
  if (error instanceof CsvFileError) return error.userMessage;
  if (error instanceof StorageWriteError) {
    return 'Couldn’t save on this phone. Free up some space and try again.';
  }
  if (error instanceof ApiError || error instanceof DomainError) {
    return Object.values(error.fieldErrors ?? {})[0] ?? describeErrorCode(error.code);
  }
  return UNKNOWN_ERROR_MESSAGE;
}
