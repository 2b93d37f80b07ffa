import { randomUUID } from 'node:crypto';

export type Client = ReturnType<typeof createClient>;

export const SMALL_PDF = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj',
    '3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources<<>>>> endobj',
    'xref\n0 4\n0000000000 65535 f \n0000000009 00000 n \n0000000054 00000 n \n0000000105 00000 n ',
    'trailer <</Size 4/Root 1 0 R>>\nstartxref\n184\n%%EOF\n',
  ].join('\n'),
);

export function fileForm(bytes: Uint8Array | string = SMALL_PDF, name = 'document.pdf') {
  const form = new FormData();
  form.set('file', new Blob([bytes as BlobPart]), name);
  return form;
}

/** Calls the API over HTTP as one caller. Paths follow `/api`. */
export function createClient(url: string, given: Record<string, string> = {}) {
  const headers: Record<string, string> = { 'x-device-id': randomUUID(), ...given };

  /** Never throws for a status. `body` is the parsed JSON, if it is JSON. */
  async function send(method: string, path: string, content?: unknown) {
    const json = content !== undefined && !(content instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
      body: json ? JSON.stringify(content) : (content as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const body = isJson ? JSON.parse(bytes.toString()) : undefined;
    return { status: response.status, headers: response.headers, body, bytes };
  }

  /** The reply's JSON. Throws unless the call succeeded. */
  async function call(method: string, path: string, content?: unknown) {
    const { status, body, bytes } = await send(method, path, content);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${bytes}`);
    return body;
  }

  return {
    headers,
    send,
    get: (path: string) => call('GET', path),
    post: (path: string, body: unknown = {}) => call('POST', path, body),
    put: (path: string, body: unknown) => call('PUT', path, body),
    patch: (path: string, body: unknown) => call('PATCH', path, body),
    delete: (path: string) => call('DELETE', path),
    /** The status and error code of a call, such as `404 not_found`, or `200`. */
    async outcome(method: string, path: string, content?: unknown) {
      const { status, body } = await send(method, path, content);
      return [status, body?.error?.code].join(' ').trim();
    },
    /** The same caller with other headers, or at another process. */
    with: (changes: Record<string, string>, at = url) =>
      createClient(at, { ...headers, ...changes }),
  };
}
