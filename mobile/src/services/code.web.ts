import { AppError } from './errors';

let sharedCode: Promise<unknown> | undefined;

/** What the lazy chunks have in common. The build names it in the page; a development server has none. */
function loadSharedCode(): Promise<unknown> {
  const src = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  return new Promise((onload, reject) => {
    if (!src) return onload(null);
    const onerror = () => {
      sharedCode = undefined;
      reject(new AppError('unreachable'));
    };
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

/** A failed download is an `AppError`, as for any request, and can be tried again. */
export async function loadCode<Code>(load: () => Promise<Code>): Promise<Code> {
  await (sharedCode ??= loadSharedCode());
  return load().catch((error: Error) => {
    throw error.name === 'AsyncRequireError' ? new AppError('unreachable') : error;
  });
}
