import type { components } from './schema.generated';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server's error codes, and those for failures that the app detects itself. */
export type ApiErrorCode =
  | ErrorResponse['code']
  | 'offline'
  | 'unreachable'
  | 'unexpected_response'
  | 'wrong_service'
  | 'incompatible_version'
  | 'token_storage_failed';

interface ApiErrorOptions extends ErrorOptions {
  status?: number;
  retryAfterS?: number;
}

/** Statuses that blame a request's content, so that repeating the request cannot help. */
const REJECTION_STATUSES = [400, 403, 404, 409, 413, 422];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  readonly retryAfterS: number;

  constructor(code: ApiErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(`${code}: ${message}`, options);
    this.code = code;
    this.status = options.status ?? 0;
    this.retryAfterS = options.retryAfterS ?? 0;
  }
}

/** A proxy's errors lack the server's JSON body, so only their status tells the cause. */
function getCodeForStatus(status: number): ApiErrorCode {
  if (status === 413) return 'body_too_large';
  if (status === 429) return 'rate_limited';
  return status >= 500 ? 'service_unavailable' : 'unexpected_response';
}

export function createResponseError(
  { status, headers, url }: Response,
  body: Partial<ErrorResponse> | undefined,
): ApiError {
  return new ApiError(
    body?.code ?? getCodeForStatus(status),
    `${url} returned status ${status} with requestId ${body?.requestId}`,
    { status, retryAfterS: Number(headers.get('Retry-After')) || 0 },
  );
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status);
}
