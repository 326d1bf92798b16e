export const radius = { input: 4, button: 8, card: 16, sheet: 24, pill: 999 };

export const space = { tight: 8, gap: 16, gutter: 20 };

/** The smallest thing a thumb has to hit. */
export const TARGET = 44;

export const shadow = {
  paper: '1px 3px 6px rgba(0, 0, 0, 0.18)',
  raised: '0px -1px 10px rgba(0, 0, 0, 0.16)',
};

export const TAB_BAR_HEIGHT = 64;
