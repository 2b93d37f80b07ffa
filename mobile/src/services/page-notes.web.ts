// A link loads the app afresh, and so does going Back from it. These notes last as long as the tab.
const nameOf = (path: string) => `page-note${path.replace(/\?.*/, '')}`;

const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
let returnedTo = load?.type === 'back_forward' ? nameOf(location.pathname) : undefined;

export function notePage(path: string, note: unknown): void {
  try {
    sessionStorage.setItem(nameOf(path), JSON.stringify(note));
  } catch {
    // With storage full or blocked, the app goes on without the note.
  }
}

/** A page's note, once, if the browser's Back or Forward loaded the app at that page. */
export function takeReturnNote<Note>(path: string): Note | undefined {
  if (returnedTo !== nameOf(path)) return undefined;
  returnedTo = undefined;
  return JSON.parse(sessionStorage.getItem(nameOf(path)) ?? 'null') ?? undefined;
}
