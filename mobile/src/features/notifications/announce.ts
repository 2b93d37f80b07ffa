import type { Inbox, Notification } from '@govproc/core/notifications';
import type { Api } from '@/services/api';
import { clearCache } from '@/services/cache';
import { pushChannel } from '@/services/push';
import { readStored, store } from '@/services/storage';
import { keyText } from '@/services/storage-key';
import { atAgency, isSignedIn } from '@/state/accounts';
import { casesKey } from '@/state/cases';
import { refresh } from '@/state/refresh';
import { GUEST, visitTo } from '@/state/session';
import { describe, pathOf } from './describe';
import { askPermissionOnce, isInFront, pushSettings } from './preferences';
import { fetchRecent, RECENT } from './queries';

/** Older than this at sign-in, a notification waits behind the bell and does not ring. */
const OLD_NEWS_MS = 60_000;

/** Names something in the tray by its owner, so that it can leave with them. */
export const noticeId = ({ scope: [server, personId] }: Api, ...parts: string[]) =>
  keyText([server, personId, ...parts]);

/**
 * The notifications that this phone has not met before, the oldest first. It remembers ids and no
 * position, since a notification can be committed after a later one.
 */
function takeNew(account: Api, { items }: Inbox): Notification[] {
  const key = [...account.scope, 'announced'];
  const isOld = ({ at }: Notification) => Date.parse(at) < Date.now() - OLD_NEWS_MS;
  const stored = readStored<string[]>(key);
  const known = stored ?? items.filter(isOld).map(({ id }) => id);
  const fresh = items.filter(({ id }) => !known.includes(id));
  if (!stored || fresh.length > 0)
    void store(key, [...fresh.map(({ id }) => id), ...known].slice(0, 4 * RECENT));
  return fresh.reverse();
}

/** A message in the chat that the citizen is reading. */
const isInSight = (item: Notification, openPath?: string) =>
  item.kind === 'message' && pathOf(item) === openPath && isInFront();

/** What has been read, in the app or on another phone, leaves the tray. */
async function dismissRead(account: Api, { items }: Inbox) {
  const read = items
    .filter(({ readAt }) => readAt)
    .map(({ id }) => noticeId(account, 'update', id));
  const shown = await pushChannel.shownIds();
  await Promise.all(shown.filter((id) => read.includes(id)).map(pushChannel.remove));
}

/** Shows each notification once, however many times and by whichever way the inbox is read. */
export async function announce(account: Api, inbox: Inbox, openPath?: string): Promise<void> {
  const fresh = isSignedIn(account) ? takeNew(account, inbox) : [];
  for (const agencyId of new Set(fresh.map((item) => item.agencyId)))
    void refresh(casesKey(atAgency(account, agencyId)));
  // The cases that an agency has erased must not live on in this phone's offline copies.
  for (const { agencyId } of fresh.filter(({ kind }) => kind === 'deletion_answered'))
    void clearCache(atAgency(account, agencyId).scope);
  if (inbox.items.length === 0 || !pushSettings().updates) return;

  const news = fresh.filter((item) => !item.readAt && !isInSight(item, openPath));
  if (openPath) await askPermissionOnce();
  for (const item of news) {
    if (!isSignedIn(account)) return;
    await pushChannel.show({
      id: noticeId(account, 'update', item.id),
      title: item.agencyName,
      body: describe(item),
      destination: { path: pathOf(item), agencyId: item.agencyId },
    });
  }
  await dismissRead(account, inbox);
}

/** For the background check, which has no screen. */
export const catchUp = async (account: Api) => announce(account, await fetchRecent(account));

/**
 * Removes the notifications and reminders of every account that has left a server. A guest's stay,
 * as their cases do.
 */
export async function forgetNotifications(server: string): Promise<void> {
  const ids = [...(await pushChannel.scheduledIds()), ...(await pushChannel.shownIds())];
  const staying = [GUEST, visitTo(server).user?.id ?? GUEST].map((person) =>
    keyText([server, person]),
  );
  const left = ids.filter(
    (id) => id.startsWith(keyText([server])) && !staying.some((owner) => id.startsWith(owner)),
  );
  await Promise.all(left.map(pushChannel.remove));
}
