import { Platform } from 'react-native';
import { ApiError, AppError, type ErrorBody } from './errors';
import { isOnline, isSafeAddress } from './network';

// A slow transfer may take as long as it needs; only silence ends it.
const SILENCE_MS = 45_000;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
  binary?: boolean;
  signal?: AbortSignal;
  silenceMs?: number;
  /** The share of the body sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface HttpReply<T> {
  status: number;
  /** Parsed JSON, or bytes for a binary request; undefined for a 204 or 304. */
  body: T;
  header: (name: string) => string | null;
}

function readReply<T>(xhr: XMLHttpRequest, binary?: boolean): HttpReply<T> {
  const { status } = xhr;
  const header = (name: string) => xhr.getResponseHeader(name);
  if (binary && status < 300) return { status, header, body: new Uint8Array(xhr.response) as T };

  const text: string = binary ? new TextDecoder().decode(xhr.response) : xhr.response;
  let body: (T & { error?: ErrorBody }) | undefined;
  try {
    body = text ? JSON.parse(text) : undefined;
    if (status < 400) return { status, header, body: body as T };
  } catch {
    // Not JSON: a proxy or a Wi-Fi sign-in page answered in the server's place.
  }
  if (body?.error?.code) throw new ApiError(status, body.error);
  throw new AppError(status === 413 ? 'too_large' : 'unreachable');
}

/** XMLHttpRequest rather than fetch, since only it reports upload progress on every platform. */
export async function sendRequest<T>(request: HttpRequest): Promise<HttpReply<T>> {
  const {
    method,
    url,
    headers,
    body,
    binary,
    signal,
    silenceMs = SILENCE_MS,
    onProgress,
  } = request;
  if (!isSafeAddress(url)) throw new AppError('insecure_server');
  if (signal?.aborted) throw new AppError('aborted');

  const xhr = new XMLHttpRequest();
  const abort = () => xhr.abort();
  let silence: ReturnType<typeof setTimeout> | undefined;
  const heard = () => {
    clearTimeout(silence);
    silence = setTimeout(abort, silenceMs);
  };

  try {
    await new Promise((resolve, reject) => {
      xhr.open(method, url);
      xhr.responseType = binary ? 'arraybuffer' : 'text';
      for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
      // iOS alone reads this as a limit on silence, and without it gives up after a minute.
      if (Platform.OS === 'ios') xhr.timeout = silenceMs;
      xhr.onload = resolve;
      xhr.onerror =
        xhr.ontimeout =
        xhr.onabort =
          () =>
            reject(
              new AppError(signal?.aborted ? 'aborted' : isOnline() ? 'unreachable' : 'offline'),
            );
      xhr.onprogress = heard;
      xhr.upload.onprogress = ({ loaded, total }) => {
        heard();
        if (total > 0) onProgress?.(loaded / total);
      };
      signal?.addEventListener('abort', abort);
      heard();
      xhr.send(body);
    });
  } finally {
    clearTimeout(silence);
    signal?.removeEventListener('abort', abort);
  }
  return readReply(xhr, binary);
}
