export const LEAF_VIEW_BOX_SIZE = 24;

/** The leaf mark as filled SVG path data: the blade with its vein, then the stem. */
export const LEAF_PATH =
  'M21.5 2.5C12.2 2.5 5 5.2 5 13.1C5 14.6 5.4 15.9 6.1 17L14.8 9.2L7 17.9' +
  'C8.1 18.6 9.4 19 10.9 19C18.8 19 21.5 11.8 21.5 2.5Z' +
  'M2.4 20.5L6.1 17L7 17.9L3.5 21.6Z';
