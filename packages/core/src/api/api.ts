import type { paths } from '@pouch/api-spec/paths';
import { problemSchema } from '@pouch/shared/errors';
import { isLoopback } from '@pouch/shared/hosts';
import createClient, { type Client } from 'openapi-fetch';
import type { z } from 'zod';
import type { Device } from '../device';
import { ApiError, unreachable } from './api-error';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Its calls throw an ApiError for anything but success. */
export type Api = Client<paths>;

interface ApiSession {
  token: string;
  onRefused?: (error: ApiError) => void;
  onClockOffset?: (serverMinusPhoneMs: number) => void;
}

export function requireSecureAddress(serverUrl: string) {
  const { protocol, hostname } = new URL(serverUrl);
  if (protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))) return;
  const message = `This app is set to use ${serverUrl}, which is not HTTPS, so it will not connect.`;
  throw new ApiError({ code: 'insecure_address', message });
}

function readProblem(body: string) {
  try {
    return problemSchema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** The timeout covers the body too, which a stalled connection may never finish. */
async function exchange(device: Device, request: Request) {
  const abort = new AbortController();
  const cancelTimeout = device.after(REQUEST_TIMEOUT_MS, () => abort.abort());
  try {
    const response = await device.fetch(request, { signal: abort.signal });
    return { response, body: await response.text() };
  } catch {
    throw unreachable();
  } finally {
    cancelTimeout();
  }
}

export function createApi(device: Device, session?: ApiSession): Api {
  async function send(request: Request) {
    requireSecureAddress(device.serverUrl);
    const sentAt = device.now();
    const { response, body } = await exchange(device, request);
    const serverTime = Number(response.headers.get('server-time'));
    const roundTrip = device.now() - sentAt;
    // An app that was suspended meanwhile, or whose clock was set, learns nothing about the offset.
    if (serverTime && roundTrip >= 0 && roundTrip <= REQUEST_TIMEOUT_MS) {
      session?.onClockOffset?.(Math.round(serverTime - sentAt - roundTrip / 2));
    }
    if (response.ok) return new Response(body || null, { status: response.status });

    // Anything but our own refusal is a proxy or a captive portal, and must sign nobody out.
    const problem = readProblem(body);
    if (!problem) throw unreachable();
    const error = new ApiError(problem, response.status);
    if (error.status === 401) session?.onRefused?.(error);
    throw error;
  }

  return createClient<paths>({
    baseUrl: device.serverUrl,
    headers: session && { authorization: `Bearer ${session.token}` },
    fetch: send,
  });
}

/** A call's answer, checked against the schema that the server declares for it. */
export async function answer<Data>(
  call: Promise<{ data?: NoInfer<Data> }>,
  schema: z.ZodType<Data>,
): Promise<Data> {
  try {
    return schema.parse((await call).data);
  } catch (error) {
    throw error instanceof ApiError ? error : unreachable();
  }
}
