import { once } from 'node:events';
import { request, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface RequestOptions {
  token?: string;
  /** A buffer is sent as it is, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface HttpResponse<Body> {
  status: number;
  headers: IncomingHttpHeaders;
  body: Body;
  /** The size of the body as it was transferred. */
  byteCount: number;
}

/**
 * A client for tests and benchmarks. `route` is a method and a path, such as `GET /health`.
 * It avoids `fetch`, which jest-expo replaces and which hides the size of a compressed body.
 */
export async function sendHttpRequest<Body>(
  baseUrl: string,
  route: string,
  { token, body, headers }: RequestOptions = {},
): Promise<HttpResponse<Body>> {
  const [method, path] = route.split(' ');
  const clientRequest = request(baseUrl, {
    method,
    path,
    // A pooled connection can be closed by the server just as it is reused.
    agent: false,
    headers: {
      'Accept-Encoding': 'gzip',
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  clientRequest.end(Buffer.isBuffer(body) ? body : JSON.stringify(body));

  const [response] = (await once(clientRequest, 'response')) as [IncomingMessage];
  const bytes = await buffer(response);
  const text = String(response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
  return {
    status: response.statusCode ?? 0,
    headers: response.headers,
    body: text ? JSON.parse(text) : undefined,
    byteCount: bytes.length,
  };
}
