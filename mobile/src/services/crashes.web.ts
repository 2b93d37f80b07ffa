// Crashlytics exists only on phones. In a browser a crash goes no further than the console.
export const reportCrash = (error: unknown): void => console.error(error);
export const watchCrashes = async (): Promise<void> => {};
export const startAfresh = (): void => location.assign('/');
