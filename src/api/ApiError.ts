export interface ApiErrorBody {
  code: string;
  message: string;
  details?: Record<string, unknown> | null;
}

/** A failed call. Without a response, `status` is null and `code` is `network` or `timeout`. */
export class ApiError extends Error {
  readonly code: string;
  readonly details: Record<string, unknown>;
  readonly status: number | null;

  constructor(body: ApiErrorBody, status: number | null = null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.details = body.details ?? {};
    this.status = status;
  }

  /** Whether the same request can succeed when it is sent again. */
  get isTransient(): boolean {
    return this.code === 'network' || this.code === 'timeout' || (this.status ?? 0) >= 500;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
