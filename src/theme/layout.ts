export const GUTTER = 16;
export const CARD_RADIUS = 16;
export const SHEET_RADIUS = 32;
export const PILL_RADIUS = 999;
export const HEADER_BUTTON_SIZE = 48;
export const BUTTON_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;
export const MIN_TOUCH_SIZE = 44;

/** From this window width, Home has two columns. */
export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const MAX_CONTENT_WIDTH = 720;

export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.05)';
export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.09)';

/** Returns a shadow that fades scrolling content out above a bar whose background is `color`. */
export function getFadeShadow(color: string): string {
  return `0 -8px 10px 2px ${color}`;
}
