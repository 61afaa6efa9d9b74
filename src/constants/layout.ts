/** Window sizes in points. */
export const LARGE_WINDOW_MIN_SIZE = 600;
export const TWO_COLUMN_MIN_WIDTH = 740;
export const NARROW_WINDOW_MAX_WIDTH = 340;
export const COMPACT_WINDOW_MAX_HEIGHT = 700;

export const MAX_FONT_SCALE = 1.5;
