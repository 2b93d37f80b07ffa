import type { Api } from '../api';
import { keepSocket } from '../socket';
import type { Tray } from './notice';
import { tray } from './tray';

export type { Destination, LocalReminder, PushNotice } from './notice';

/** Push with no vendor: a socket to our own server, and the phone's notification tray. */
export interface PushChannel extends Tray {
  /** Presents an account's token to its server. Returns the function that unregisters. */
  register(account: Api): () => void;
  /** Called when an account has news, and on each connection, since some may have been missed. */
  onReceive(handler: (account: Api) => void): () => void;
}

const handlers = new Set<(account: Api) => void>();

export const pushChannel: PushChannel = {
  ...tray,
  register(account) {
    const receive = () => handlers.forEach((handler) => handler(account));
    return keepSocket(account, '/push', { onLink: (link) => link && receive(), onFrame: receive });
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
