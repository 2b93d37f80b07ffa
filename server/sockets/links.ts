import type { WebSocket } from '@fastify/websocket';
import { MB } from '@govproc/core/limits';
import { REFUSED } from '@govproc/core/sockets';
import { perServer, timestamp, type Context } from '../platform';

/** One open socket in this process. */
export interface Link {
  socket: WebSocket;
  /** When its token runs out; until it has shown one, when its time to do so does. */
  expiresAt: string;
  answeredPing: boolean;
}

export const EVERYONE = 'everyone';
export const sessionRoom = (sessionId: string) => `session:${sessionId}`;

const SERVICE_RESTART = 1012;
const MOST_UNREAD_BYTES = 8 * MB;

const rooms = perServer(() => new Map<string, Set<Link>>());
const linksIn = (ctx: Context, room: string) => rooms(ctx).get(room) ?? [];
const signOut = ({ socket }: Link) => socket.close(REFUSED + 401, 'unauthorized');

export const isOccupied = (ctx: Context, room: string) => rooms(ctx).has(room);

/** Whether a link may still be used. One whose token has expired is closed. */
export function isLive(ctx: Context, link: Link): boolean {
  if (link.expiresAt <= timestamp(ctx)) signOut(link);
  return link.socket.readyState === link.socket.OPEN;
}

export function enter(ctx: Context, room: string, link: Link): void {
  if (!isLive(ctx, link)) return;
  const links = rooms(ctx).get(room) ?? new Set();
  rooms(ctx).set(room, links.add(link));
  link.socket.once('close', () => {
    links.delete(link);
    if (links.size === 0) rooms(ctx).delete(room);
  });
}

export function send(ctx: Context, link: Link, frame: object): void {
  // What a client does not read waits in memory. Reconnecting fetches what it missed.
  if (link.socket.bufferedAmount > MOST_UNREAD_BYTES) link.socket.terminate();
  else if (isLive(ctx, link)) link.socket.send(JSON.stringify(frame));
}

/** Reaches this process's sockets only, so call it from a listener on the bus. */
export function broadcast(ctx: Context, room: string, frame: object): void {
  for (const link of linksIn(ctx, room)) send(ctx, link, frame);
}

export function watchBus(ctx: Context): void {
  ctx.bus.subscribe('sessions.ended', ({ sessionIds }) => {
    for (const id of sessionIds) linksIn(ctx, sessionRoom(id)).forEach(signOut);
  });
  // News or a sign-out may have been missed. Reconnecting checks the token and fetches the rest.
  ctx.bus.subscribe('bus.resumed', () => {
    for (const { socket } of linksIn(ctx, EVERYONE)) socket.close(SERVICE_RESTART);
  });
}

/** Drops the phones that vanished without closing, and keeps proxies from dropping the others. */
export async function checkLinks(ctx: Context): Promise<void> {
  for (const link of linksIn(ctx, EVERYONE)) {
    if (link.answeredPing) link.socket.ping();
    else link.socket.terminate();
    link.answeredPing = false;
    send(ctx, link, { type: 'ping' });
  }
}
