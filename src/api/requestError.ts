import type { ApiError, ErrorCode } from './generated';

/** Failures that the app detects itself, with no API reply. */
type LocalErrorCode =
  'network_error' | 'cancelled' | 'session_changed' | 'storage_unreadable' | 'photo_file_missing';

export type RequestErrorCode = ErrorCode | LocalErrorCode;

/** The one error type of every query, mutation and outbox request. */
export interface RequestError {
  code: RequestErrorCode;
  /** The HTTP status. Absent for a local failure. */
  status?: number;
  fields?: ApiError['fields'];
}

export type RequestResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

export function isRequestError(value: unknown): value is RequestError {
  return (
    typeof value === 'object' && value !== null && 'code' in value && typeof value.code === 'string'
  );
}

export function getErrorCode(error: unknown): RequestErrorCode | undefined {
  return isRequestError(error) ? error.code : undefined;
}
