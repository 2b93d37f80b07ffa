import { HEARTBEAT_MS, REFUSED } from '@govproc/core/sockets';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Api } from './api';
import { ApiError } from './errors';
import { isOnline, isSafeAddress } from './network';

/** One connection that the server has let in. */
export interface Link {
  send: (frame: object) => void;
  /** Gives it up as dead, which starts another. */
  drop: () => void;
}

interface Listeners<Frame> {
  /** Called with each new link, and with undefined when it is lost. */
  onLink: (link: Link | undefined) => void;
  onFrame: (frame: Frame) => void;
  onRefused?: (error: ApiError) => void;
}

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;
const CONNECT_MS = 15_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;

/** Keeps a socket open whenever the phone is online. Returns the function that ends it. */
export function keepSocket<Frame>(
  api: Api,
  path: string,
  { onLink, onFrame, onRefused }: Listeners<Frame>,
): () => void {
  const url = api.server + path;
  let socket: WebSocket | undefined;
  /** Until the next attempt or, while there is a socket, until its silence counts as its end. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let ended = false;

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    onLink(undefined);
  }

  function retry() {
    hangUp();
    // Spread out, so that a restarted server is not met by every phone at once.
    const wait = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
    after(wait * (0.5 + Math.random() / 2), connect);
  }

  function open(token: string) {
    const own = new WebSocket(url.replace(/^http/i, 'ws'));
    const link: Link = {
      send: (frame) => socket === own && own.send(JSON.stringify(frame)),
      drop: () => socket === own && retry(),
    };
    let admitted = false;
    socket = own;
    after(CONNECT_MS, retry);
    own.onopen = () => link.send({ type: 'auth', token, agencyId: api.agencyId });
    // Every error is followed by a close.
    own.onerror = () => {};
    own.onmessage = ({ data }) => {
      const frame = JSON.parse(data) as Frame & { type: string };
      after(SILENCE_MS, retry);
      if (frame.type === 'ready') {
        admitted = true;
        return onLink(link);
      }
      // Not on `ready`: a server that lets us in and then fails must still be given time.
      failures = 0;
      if (frame.type !== 'ping') onFrame(frame);
    };
    own.onclose = ({ code = 0, reason = '' }) => {
      retry();
      const status = code - REFUSED;
      // Only a refusal at the door counts, so that this phone's own sign-out is not called expiry.
      if (status < 0 || admitted) return;
      if (status === 401) void api.expire(token);
      else onRefused?.(new ApiError(status, { code: reason, message: reason }));
    };
  }

  async function connect() {
    const token = await api.token().catch(() => undefined);
    if (token && !ended && !socket && isOnline() && isSafeAddress(url)) open(token);
  }

  const subscriptions = [
    onlineManager.subscribe((online) => (online ? connect() : hangUp())),
    focusManager.subscribe((focused) => focused && connect()),
  ];
  void connect();

  return () => {
    ended = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    hangUp();
  };
}
