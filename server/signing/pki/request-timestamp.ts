import { fromBER, Sequence } from 'asn1js';
import { integer, sequence, TRUE } from './der';
import { digest, randomSerial } from './keys';
import { agreesWith, imprintOf, readTimestamp } from './timestamp';
import type { TimestampService } from './types';
import { unlessInvalid } from './unless-invalid';

/** The room that a signature keeps for an outside token, whose size is not known beforehand. */
export const MAX_TOKEN_BYTES = 16_384;
const TIME_LIMIT_MS = 10_000;

function fail(problem: string): never {
  throw new Error(`The timestamp service ${problem}.`);
}

async function post(service: TimestampService, query: Buffer) {
  const url = new URL(service.url);
  const headers = new Headers({ 'content-type': 'application/timestamp-query' });
  if (url.username) {
    const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
    headers.set('authorization', `Basic ${credentials.toString('base64')}`);
    url.username = url.password = '';
  }
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: new Uint8Array(query),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
  });
  let reply = Buffer.alloc(0);
  for await (const chunk of response.body ?? []) {
    reply = Buffer.concat([reply, chunk]);
    if (reply.length > MAX_TOKEN_BYTES) break;
  }
  return { status: response.status, reply };
}

/** An RFC 3161 token over `data` from the operator's service, which sees only a hash. */
export async function requestTimestamp(service: TimestampService, data: Buffer, now: Date) {
  const nonce = randomSerial().subarray(0, 8);
  const query = sequence(integer(1), imprintOf(digest('sha256', data)), integer(nonce), TRUE);
  // The cause is dropped because it can quote the URL, with its credentials.
  const { status, reply } = await post(service, query).catch(() => fail('did not answer'));
  if (status !== 200) fail(`answered with HTTP status ${status}`);
  if (reply.length > MAX_TOKEN_BYTES) fail(`sent more than ${MAX_TOKEN_BYTES} bytes`);

  const answer = unlessInvalid(() => fromBER(reply).result);
  const granted = answer instanceof Sequence ? answer.valueBlock.value[1] : undefined;
  const token = Buffer.from(granted?.valueBeforeDecodeView ?? fail('granted no timestamp'));
  const timestamp = readTimestamp(token, [data]);
  if (!timestamp?.nonce || !nonce.equals(timestamp.nonce)) fail('sent an invalid timestamp');
  if (!agreesWith(timestamp, now)) fail("disagrees with this server's clock");
  return token;
}
