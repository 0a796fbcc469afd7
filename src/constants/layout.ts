export const PAGE_MARGIN = 16;
export const TILE_GAP = 2;
export const CARD_GAP = 12;
export const TAB_BAR_HEIGHT = 52;
export const SHORT_TAB_BAR_HEIGHT = 44;
export const SIDEBAR_WIDTH = 260;
export const MAX_FORM_WIDTH = 560;
export const MAX_FONT_SCALE = 2;
