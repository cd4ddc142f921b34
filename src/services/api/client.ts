import { errorResponseSchema } from '@kvist/contract/errors';
import { create as createAxios, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { getDeviceName } from './deviceName';
import type { RequestScope } from '../../types/sync';
import { AppError } from '../../utils/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest<Response> extends Pick<
  AxiosRequestConfig,
  'params' | 'signal' | 'timeout' | 'onUploadProgress'
> {
  method?: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  body?: unknown;
  scope?: RequestScope;
  /** Parses the response. Without it the response body is ignored. */
  schema?: z.ZodType<Response>;
}

export interface ApiClient {
  /** Rejects with an AppError. */
  sendRequest<Response = void>(request: ApiRequest<Response>): Promise<Response>;
}

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  onUnauthorized?: () => void;
}

function toAppError(error: unknown): AppError {
  if (!isAxiosError(error)) return new AppError('unknown', String(error));
  if (!error.response) {
    return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network', error.message);
  }
  const body = errorResponseSchema.safeParse(error.response.data).data;
  const { status } = error.response;
  if (body) return new AppError(body.code, body.message, status);
  // A body in another format comes from a proxy or a captive portal, not from the API.
  if (status === 413) return new AppError('file_too_large', error.message, status);
  return new AppError('network', error.message);
}

export function createApiClient({ apiUrl, token, onUnauthorized }: ApiClientOptions): ApiClient {
  const axios = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}`, 'X-Device-Name': getDeviceName() } : {},
  });

  async function sendRequest<Response>(request: ApiRequest<Response>): Promise<Response> {
    const { path, body, scope, schema, ...config } = request;
    const headers = {
      'X-School-Id': scope?.schoolId,
      'X-Role': scope?.role,
      'X-Child-Id': scope?.childId,
      // Without it, axios labels React Native's FormData as URL-encoded, which Android rejects.
      ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
    };
    const response = await axios
      .request({ ...config, url: path, data: body, headers })
      .catch(error => {
        const appError = toAppError(error);
        if (appError.status === 401) onUnauthorized?.();
        throw appError;
      });
    if (!schema) return undefined as Response;
    const result = schema.safeParse(response.data);
    if (result.success) return result.data;
    throw new AppError('invalid_response', `${path}: ${result.error.message}`, 502);
  }

  return { sendRequest };
}
