import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from '.';
import type { Config } from '../config';
import { notFound, OperatorError, OutageError } from '../errors';
import { fillFrom } from '../piecemeal';
import { SECOND } from '../time';
import { outage } from './outage';

const ANSWER_WITHIN_MS = 60 * SECOND;

const WRONG_SETTING: Record<number, string> = {
  403: 'S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY: The store refuses them for this bucket',
  404: 'S3_BUCKET: The store has no such bucket',
};

/** Any S3-compatible store, addressed by path. The bucket must exist. */
export async function s3Store(config: Config): Promise<FileStore> {
  const { S3_ACCESS_KEY_ID: accessKeyId = '', S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = config;
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    service: 's3',
    region: config.S3_REGION,
    retries: 2,
  });
  const bucket = `${config.S3_ENDPOINT}/${config.S3_BUCKET}`;

  /** The time limit ends with the reply's head, so a slow download is not cut off. */
  function send(url: string, init: RequestInit) {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), ANSWER_WITHIN_MS);
    return client
      .fetch(url, { ...init, redirect: 'manual', signal: abort.signal })
      .catch(outage)
      .finally(() => clearTimeout(timer));
  }

  async function confirm(response: Response, alsoFine?: number) {
    await response.body?.cancel();
    if (response.ok || response.status === alsoFine) return;
    throw new OutageError(`The file store answered ${response.status}`);
  }

  const { ok, status } = await send(bucket, { method: 'HEAD' }).catch(() => {
    throw new OperatorError(`S3_ENDPOINT: Cannot reach ${config.S3_ENDPOINT}`);
  });
  if (!ok)
    throw new OperatorError(
      WRONG_SETTING[status] ?? `S3_ENDPOINT, S3_REGION: The store answered ${status}`,
    );

  async function download(key: string) {
    const response = await send(`${bucket}/${key}`, { method: 'GET' });
    if (!response.ok) {
      await confirm(response, 404);
      throw notFound('File');
    }
    const { body, headers } = response;
    return {
      content: Readable.fromWeb(body as ReadableStream),
      /** 0 where the reply does not tell. */
      size: headers.has('content-encoding') ? 0 : Number(headers.get('content-length')),
    };
  }

  /** With the delete markers. No key begins with another, so the prefix matches only this one. */
  async function versionsOf(key: string) {
    const response = await send(`${bucket}?versions&prefix=${key}`, { method: 'GET' });
    if (!response.ok) await confirm(response);
    const listing = await response.text().catch(outage);
    return Array.from(listing.matchAll(/<VersionId>([^<]+)</g), ([, id = '']) => id);
  }

  async function remove(key: string, query = '') {
    const response = await send(`${bucket}/${key}${query}`, { method: 'DELETE' });
    await confirm(response, 404);
    return response.headers;
  }

  return {
    async put(key, bytes) {
      await confirm(await send(`${bucket}/${key}`, { method: 'PUT', body: bytes as BodyInit }));
    },
    open: async (key) => (await download(key)).content,
    async read(key) {
      const { content, size } = await download(key);
      return (size ? fillFrom(content, Buffer.alloc(size)) : buffer(content)).catch(outage);
    },
    async delete(key) {
      // A bucket that keeps versions only hides the file, behind a marker.
      if (!(await remove(key)).has('x-amz-delete-marker')) return;
      for (const id of await versionsOf(key))
        await remove(key, `?versionId=${encodeURIComponent(id)}`);
    },
  };
}
