/** Phones enlarge text by themselves. The browser twin has to ask. */
export const BROWSER_TEXT_SCALE = 1;
