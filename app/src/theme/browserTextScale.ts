/** A phone enlarges text by itself, so the app has nothing to add. */
export const BROWSER_TEXT_SCALE: number = 1;
