export const TAP_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FORM_WIDTH = 480;
export const SIDEBAR_WIDTH = 300;
export const TAB_BAR_HEIGHT = 60;
/** Lets the last row of a list clear the tab bar and the create button. */
export const LIST_BOTTOM_PADDING = 170;
/** Scrolling content starts this far under the header, so that the fade covers nothing at rest. */
export const HEADER_FADE_HEIGHT = 12;
export const CARD_GAP = 12;

export const gutters = { list: 16, document: 20, form: 24 };

export const radii = {
  checkbox: 8,
  tile: 12,
  slide: 14,
  input: 16,
  card: 20,
  menu: 26,
  sheet: 32,
  capsule: 999,
};
