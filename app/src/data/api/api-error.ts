import { type ErrorDetail, shape } from '@studio/core';
import { AxiosError } from 'axios';
import i18next from 'i18next';

/** Only `refused` is sure to have changed nothing; the others are worth another try. */
type FailureKind = 'unreachable' | 'timeout' | 'refused' | 'server';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly needed: number | undefined;
  readonly balance: number | undefined;
  /** Why a receipt was refused. */
  readonly reason: unknown;
  readonly accountDeleted: boolean;

  constructor(
    readonly kind: FailureKind,
    /** 0 when no answer came. */
    readonly status: number,
    detail?: ErrorDetail,
  ) {
    super(detail?.message ?? i18next.t(`shell.failure.${kind}`));
    this.code = detail?.code ?? kind;
    this.fields = detail?.fields ?? {};
    this.accountDeleted = detail?.account_deleted ?? false;
    this.needed = detail?.needed;
    this.balance = detail?.balance;
    this.reason = detail?.reason;
  }
}

export function toApiError({ response, code }: AxiosError): ApiError {
  if (response === undefined) {
    const timedOut = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError(timedOut ? 'timeout' : 'unreachable', 0);
  }
  const detail = shape.errorReply.safeParse(response.data).data?.error;
  if (response.status >= 500) return new ApiError('server', response.status, detail);
  // A Wi-Fi sign-in page may answer with any status, and only our own server can refuse.
  return detail ? new ApiError('refused', response.status, detail) : new ApiError('unreachable', 0);
}
