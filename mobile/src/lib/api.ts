import { errorResponseSchema } from '@treadcast/common';
import { z } from 'zod';
import { getInstallId } from '../offline/installId';
import type { Services } from '../services/types';

const REQUEST_TIMEOUT_MS = 10_000;

/** The body of a 204 response. It rejects the page that a captive portal sends with status 200. */
export const emptyBodySchema = z.literal('').nullish();

interface ApiRequest<T> {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** A path template. Its `:id` segment is replaced with `id`. */
  route: string;
  id?: string;
  query?: Record<string, string | number>;
  body?: unknown;
  responseSchema: z.ZodType<T>;
}

/** Holds no request data, unlike an axios error, so it is safe in a crash report. */
export class ApiError extends Error {
  /**
   * The API's error code, if it rejected the request with a 4xx status. Null if the API gave no
   * usable answer: no connection, a timeout, a 5xx status, or another server's page.
   */
  readonly rejectionCode: string | null;

  constructor(message: string, rejectionCode: string | null) {
    super(message);
    this.name = 'ApiError';
    this.rejectionCode = rejectionCode;
  }
}

export function getRejectionCode(error: unknown): string | null {
  return error instanceof ApiError ? error.rejectionCode : null;
}

/** Resolves to the validated response body, or reports and throws an ApiError. */
export async function callApi<T>(
  { http, crashReporter }: Pick<Services, 'http' | 'crashReporter'>,
  { method, route, id = '', query, body, responseSchema }: ApiRequest<T>,
): Promise<T> {
  function reportFailure(cause: string, rejectionCode: string | null = null): ApiError {
    const error = new ApiError(`${method} ${route} failed: ${cause}`, rejectionCode);
    crashReporter.recordError(error);
    return error;
  }

  const { status, data } = await http
    .request<unknown>({
      method,
      url: route.replace(':id', encodeURIComponent(id)),
      params: query,
      data: body,
      headers: { Authorization: `Bearer ${await getInstallId()}` },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
    })
    .catch(() => {
      throw reportFailure('no response');
    });

  if (status >= 400) {
    const errorCode = errorResponseSchema.safeParse(data).data?.error.code;
    throw reportFailure(`status ${status}`, status < 500 ? errorCode : null);
  }
  const result = responseSchema.safeParse(data);
  if (!result.success) {
    throw reportFailure(`invalid body with status ${status}`);
  }
  return result.data;
}
