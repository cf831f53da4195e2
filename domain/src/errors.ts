import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  missing_reference: 400,
  invalid_jpeg: 400,
  invalid_pdf: 400,
  invalid_code: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  owner_only: 403,
  email_unconfirmed: 403,
  password_reset_expired: 403,
  not_found: 404,
  email_taken: 409,
  already_member: 409,
  invite_pending: 409,
  owner_cannot_leave: 409,
  shared_homes_remain: 409,
  duplicate_id: 409,
  page_count_exceeded: 409,
  part_cycle: 409,
  part_depth_exceeded: 409,
  invalid_status_transition: 409,
  restore_window_expired: 410,
  sign_in_link_expired: 410,
  share_expired: 410,
  payload_too_large: 413,
  page_too_large: 413,
  pdf_too_large: 413,
  storage_allowance_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is a plain string, so that an older app can read the codes of a newer server. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refused operation. `message` is for developers; `fieldErrors` are written for users. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly fieldErrors: Record<string, string> | undefined;

  constructor(code: ErrorCode, message: string, fieldErrors?: Record<string, string>) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationError(error: z.ZodError): DomainError {
  const messageByPath = new Map<string, string>();
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const path = issue.path.join('.') || 'input';
    if (!messageByPath.has(path)) messageByPath.set(path, issue.message);
  }
  const message = [...messageByPath].map(([path, text]) => `${path}: ${text}`).join(' ');
  return new DomainError('invalid_input', message, Object.fromEntries(messageByPath));
}

/** Parses untrusted `input`, or throws a DomainError with the code `invalid_input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
