import { CodedError, type ErrorCode } from '@luffline/core';
import { API_ERROR_CODES, errorResponseSchema } from '@luffline/protocol';
import axios, { AxiosError, HttpStatusCode, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { Ports } from '@/ports';

import { CLIENT_ERROR_CODES } from './apiErrors';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<Response> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** An `ArrayBuffer` is sent as it is, and any other value as JSON. */
  body?: unknown;
  timeoutMs?: number;
  /** Omit it for a route that responds with status 204. */
  responseSchema?: z.ZodType<Response>;
}

export interface ApiClient {
  /** Makes one attempt. Rejects with the server's `CodedError`, or one of `CLIENT_ERROR_CODES`. */
  sendRequest<Response = void>(request: ApiRequest<Response>): Promise<Response>;
}

function throwTransportError(error: Error): never {
  const isTimeout = error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
  const code = isTimeout ? CLIENT_ERROR_CODES.timeout : CLIENT_ERROR_CODES.unreachable;
  throw new CodedError(code, error.message);
}

/** Classifies a response that a proxy or a captive portal wrote. */
function getFallbackErrorCode(status: number): ErrorCode {
  if (status === HttpStatusCode.PayloadTooLarge) return API_ERROR_CODES.payloadTooLarge;
  if (status >= HttpStatusCode.InternalServerError) return API_ERROR_CODES.unavailable;
  return CLIENT_ERROR_CODES.invalidResponse;
}

function parseResponse<Response>(
  { status, data }: AxiosResponse<unknown>,
  { method, path, responseSchema }: ApiRequest<Response>,
): Response {
  // Requiring 204 keeps a captive portal's 200 page from acknowledging an upload.
  if (!responseSchema && status === HttpStatusCode.NoContent) return undefined as Response;
  if (responseSchema && status === HttpStatusCode.Ok) {
    const parseResult = responseSchema.safeParse(data);
    if (parseResult.success) return parseResult.data;
  }

  const serverError = errorResponseSchema.safeParse(data).data;
  if (serverError) {
    throw new CodedError(serverError.code, serverError.message, serverError.parameters);
  }
  const message = `${method} ${path} returned status ${status} with an unexpected body`;
  throw new CodedError(getFallbackErrorCode(status), message);
}

/** Returns a client that sends no token. */
export function createApiClient({ apiUrl, network }: Pick<Ports, 'apiUrl' | 'network'>): ApiClient {
  return {
    async sendRequest(request) {
      if (!network.isOnline()) {
        throw new CodedError(CLIENT_ERROR_CODES.offline, 'network is offline');
      }
      if (apiUrl === null) throw new CodedError(CLIENT_ERROR_CODES.noServer, 'apiUrl is null');

      const response = await axios
        .request({
          baseURL: apiUrl,
          method: request.method,
          url: request.path,
          params: request.query,
          headers: request.headers,
          data: request.body,
          timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          transitional: { clarifyTimeoutError: true },
          validateStatus: () => true,
        })
        .catch(throwTransportError);
      return parseResponse(response, request);
    },
  };
}
