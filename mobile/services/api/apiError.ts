import { i18n } from "@/services/i18n";

type Failure = "unreachable" | "slow" | "unexpected" | "unsettled" | "tooLate" | "sentAsBefore";

/** Why a call failed. `message` is always fit to show, in the app's language. */
export class ApiError extends Error {
  private constructor(
    /** The server's refusal code, or one of the app's own `Failure`s. */
    readonly code: string,
    message: string,
    /** Null when the server gave no refusal. */
    readonly status: number | null,
  ) {
    super(message);
  }

  static refusal(status: number | null, reply: { code: string; message: string }): ApiError {
    return new ApiError(reply.code, reply.message, status);
  }

  static failure(code: Failure): ApiError {
    return new ApiError(code, i18n.t(`common.failure.${code}`), null);
  }

  /** The server said no, and asking again will not help. Otherwise a write may have happened. */
  get isFinal(): boolean {
    return this.status !== null && this.status < 500 && this.status !== 429;
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : ApiError.failure("unexpected");
}
