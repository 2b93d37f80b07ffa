// A browser runs nothing for a closed page.
export function defineBackgroundCheck(): void {}
export function setBackgroundCheck(): void {}
