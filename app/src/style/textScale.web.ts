/** Follows the browser's font size setting, as text on a phone follows the system's. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
