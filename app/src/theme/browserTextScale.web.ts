const USUAL_FONT_SIZE = 16;

/** The browser's font size setting, which sizes given in pixels would otherwise ignore. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
