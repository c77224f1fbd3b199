import { formatCount } from '../units/numberFormat';
import { ApiError, type ApiErrorCode } from './api/apiError';

const SERVER_FAILURE_TEXT = 'The server has a problem. Try again later.';
const REFUSED_TEXT = 'The server did not accept what was sent.';
const UNEXPECTED_TEXT = 'The server gave an unexpected answer. Try again later.';
const PHONE_STORAGE_TEXT = 'Could not save on this phone. Free some storage and try again.';

const TEXT_BY_CODE: Record<ApiErrorCode, string> = {
  offline: 'You are offline. Connect to the internet and try again.',
  unreachable: 'Could not reach the server. Check your connection and that the server is running.',
  wrong_service: 'There is no Waymeter server at this address.',
  incompatible_version: 'This server and this app need the same version. Update the older one.',
  token_storage_failed: 'Could not open this phone’s secure storage. Restart it and try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials: 'The email or password is wrong.',
  invalid_token: 'You have been signed out. Sign in again.',
  email_not_verified: 'Confirm your email address first.',
  email_taken: 'This email already has an account. Sign in instead.',
  wrong_password: 'That password is wrong.',
  mail_disabled: 'This server cannot send email. Ask the person who runs it.',
  registration_closed: 'This server is not taking new accounts.',
  quota_exceeded: 'Your backup is full. Delete old trips or settings backups to make room.',
  body_too_large: 'The server refuses uploads this large. Ask the person who runs it.',
  not_found: 'The server no longer has it.',
  record_deleted: 'It was deleted on another device.',
  rate_limited: 'Too many attempts. Try again later.',
  bad_request: REFUSED_TEXT,
  validation_failed: REFUSED_TEXT,
  invalid_cursor: UNEXPECTED_TEXT,
  method_not_allowed: UNEXPECTED_TEXT,
  unexpected_response: UNEXPECTED_TEXT,
  internal_error: SERVER_FAILURE_TEXT,
  service_unavailable: SERVER_FAILURE_TEXT,
};

export function describeErrorCode(code: ApiErrorCode): string {
  return TEXT_BY_CODE[code];
}

/** Gives the user's text for a failure. Anything but an `ApiError` comes from local storage. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return PHONE_STORAGE_TEXT;
  if (error.code === 'rate_limited' && error.retryAfterS > 0) {
    const delayText = formatCount(Math.ceil(error.retryAfterS / 60), 'minute');
    return `Too many attempts. Try again in ${delayText}.`;
  }
  return describeErrorCode(error.code);
}
