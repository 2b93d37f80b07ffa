import { on, once } from 'node:events';
import WebSocket from 'ws';

/** A socket as the app opens it, signing in with `auth` as its first frame unless that is null. */
export async function openSocket(
  url: string,
  path: string,
  auth: { token: string; agencyId?: string } | null,
  options: WebSocket.ClientOptions = {},
) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api${path}`, options);
  const frames = on(socket, 'message', { close: ['close'] });
  const closed = once(socket, 'close').then(([code, reason]) => `${code} ${reason}`.trim());
  const unread = [];
  const send = (frame: object) => socket.send(JSON.stringify(frame));

  /** The next frame of a type. Those of other types wait their turn. */
  async function next(type: string) {
    while (!unread.some((frame) => frame.type === type)) {
      const { value, done } = await frames.next();
      if (done) throw new Error(`Closed with ${await closed}`);
      unread.push(JSON.parse(value[0]));
    }
    return unread.splice(
      unread.findIndex((frame) => frame.type === type),
      1,
    )[0];
  }

  await once(socket, 'open');
  if (auth) send({ type: 'auth', token: auth.token, agencyId: auth.agencyId });
  return { socket, send, next, closed };
}

/** A socket that the server has let in. */
export async function joinSocket(...given: Parameters<typeof openSocket>) {
  const line = await openSocket(...given);
  await line.next('ready');
  return line;
}
