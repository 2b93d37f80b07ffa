import type { StoredFile } from '@govproc/core/cases';
import { ApiError } from './errors';
import { appendFile, type LocalFile } from './file-store';
import { sendRequest, type HttpReply, type HttpRequest } from './http';

/** One person's line to one server. */
export interface Connection {
  server: string;
  agencyId: string | null;
  personId: string;
  headers: () => Record<string, string>;
  /** The token at hand, if there is one. */
  knownToken: () => string | undefined;
  /** Gets a token where there is none: a guest's first, or one in place of an expired one. */
  newToken: () => Promise<string>;
  /** Called when the server no longer takes a token. */
  expire: (token: string) => Promise<void>;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface CallOptions extends Partial<
  Pick<HttpRequest, 'signal' | 'silenceMs' | 'onProgress' | 'headers' | 'binary'>
> {
  /** Sends no token. */
  anonymous?: boolean;
  query?: Record<string, string | number | undefined>;
}

function queryString(query: CallOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

export function createApi(connection: Connection) {
  const { server, agencyId, personId, knownToken, newToken, expire } = connection;
  const token = async () => knownToken() ?? newToken();
  const headersWith = (bearer?: string): Record<string, string> => ({
    ...connection.headers(),
    ...(agencyId && { 'X-Agency-Id': agencyId }),
    ...(bearer && { Authorization: `Bearer ${bearer}` }),
  });

  async function request<T>(
    method: string,
    path: string,
    body?: unknown,
    { anonymous, query, headers, ...options }: CallOptions = {},
  ): Promise<HttpReply<T>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const send = (bearer?: string) =>
      sendRequest<T>({
        ...options,
        method,
        url: server + path + queryString(query),
        headers: {
          ...headersWith(bearer),
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
      });
    if (anonymous) return send();

    const bearer = await token();
    try {
      return await send(bearer);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      await expire(bearer);
      return send(await token());
    }
  }

  const withBody =
    (method: string) =>
    async <T = void>(path: string, body: unknown = {}, options?: CallOptions) =>
      (await request<T>(method, path, body, options)).body;
  const withoutBody =
    (method: string) =>
    async <T = void>(path: string, options?: CallOptions) =>
      (await request<T>(method, path, undefined, options)).body;
  const get = withoutBody('GET');
  const post = withBody('POST');

  return {
    server,
    agencyId,
    /** Starts every query key and storage key, which keeps people and agencies apart. */
    scope: [server, personId, agencyId ?? ''] as const,
    request,
    get,
    post,
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    delete: withoutBody('DELETE'),
    download: (path: string, options?: CallOptions) =>
      get<Uint8Array<ArrayBuffer>>(path, { ...options, binary: true }),
    async upload<T = StoredFile>(path: string, file: LocalFile, options?: CallOptions) {
      const form = new FormData();
      await appendFile(form, file);
      return post<T>(file.convertTo ? `${path}?as=${file.convertTo}` : path, form, options);
    },
    /** A source for `Picture` that carries the caller's token. */
    imageSource: (path: string) => ({ uri: server + path, headers: headersWith(knownToken()) }),
    /** For sockets, which present the token themselves and report when it is refused. */
    token,
    expire,
  };
}

export type Api = ReturnType<typeof createApi>;
