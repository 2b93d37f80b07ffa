import { setImmediate as nextTurn } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import { agencyIdSchema } from '@govproc/core/agencies';
import { REFUSED } from '@govproc/core/sockets';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accountOf, type Account } from '../access';
import { findCaller } from '../accounts';
import { findAgency } from '../agencies';
import {
  ApiError,
  invalid,
  SECOND,
  sha256,
  takingTurns,
  timestamp,
  type Context,
} from '../platform';
import { enter, EVERYONE, isLive, send, sessionRoom, type Link } from './links';

interface Seat {
  /** Whose broadcasts the socket gets. */
  room: string;
  /** Answers one of the client's frames. They come one at a time, in order. */
  answer?(frame: unknown): Promise<object>;
}

const TIME_TO_SIGN_IN = 20 * SECOND;
const INTERNAL_ERROR = 1011;

const authSchema = z.object({
  type: z.literal('auth'),
  token: z.string(),
  agencyId: agencyIdSchema.nullish(),
});

function readFrame(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalid('A frame must be JSON');
  }
}

/**
 * Serves a socket to an account. A browser cannot set a socket's headers, so the token and agency
 * may come in a first frame instead. `admit` throws to refuse the caller.
 */
export function serveSocket(
  ctx: Context,
  socket: WebSocket,
  request: FastifyRequest,
  admit: (account: Account) => Promise<Seat>,
): void {
  const link: Link = { socket, expiresAt: timestamp(ctx, TIME_TO_SIGN_IN), answeredPing: true };
  let seat: Seat | undefined;
  const turns = takingTurns();
  let waiting = 0;

  async function signIn(token = '', agencyId?: string | null) {
    // Entered first, so that a sign-out during the look-up is not missed.
    enter(ctx, sessionRoom(sha256(token)), link);
    request.caller = await findCaller(ctx, token);
    if (agencyId) request.agency = await findAgency(ctx, agencyId);
    const account = accountOf(request);
    link.expiresAt = account.expiresAt;
    seat = await admit(account);
    enter(ctx, seat.room, link);
    send(ctx, link, { type: 'ready' });
  }

  async function receive(frame: unknown) {
    const auth = authSchema.safeParse(frame).data;
    if (!seat) await signIn(auth?.token, auth?.agencyId);
    else if (seat.answer && !auth) send(ctx, link, await seat.answer(frame));
  }

  function fail(err: unknown) {
    if (err instanceof ApiError) return socket.close(REFUSED + err.status, err.code);
    ctx.log.error({ err, route: request.routeOptions.url }, 'socket failed');
    socket.close(INTERNAL_ERROR);
  }

  /** Nothing more is read while work waits, so a fast sender cannot fill the memory. */
  async function inTurn(work: () => Promise<void>) {
    socket.pause();
    waiting += 1;
    await turns('frames', async () => {
      // On SQLite no query leaves this thread, so a burst of frames would keep it from all others.
      if (waiting > 1) await nextTurn();
      if (isLive(ctx, link)) await work();
    }).catch(fail);
    waiting -= 1;
    if (waiting === 0) socket.resume();
  }

  enter(ctx, EVERYONE, link);
  socket.on('pong', () => (link.answeredPing = true));
  socket.on('message', (data) => inTurn(() => receive(readFrame(data.toString()))));
  const { authorization } = request.headers;
  if (authorization) inTurn(() => signIn(authorization.replace(/^Bearer +/i, '')));
}
