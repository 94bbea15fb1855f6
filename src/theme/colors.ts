export type ColorScheme = 'dark' | 'light';

const darkColors = {
  background: '#110f0d',
  surface: '#1b1815',
  surfaceRaised: '#26221e',
  border: '#332e28',
  textPrimary: '#f3ede3',
  textSecondary: '#a99f91',
  accent: '#e3b25c',
  onAccent: '#221806',
  danger: '#f2877b',
  shelfTop: '#54412f',
  shelfFront: '#33271c',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.55)',
  textSelection: 'rgba(227, 178, 92, 0.4)',
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  background: '#f7f2e9',
  surface: '#fffcf7',
  surfaceRaised: '#ece5d8',
  border: '#ddd4c4',
  textPrimary: '#201b15',
  textSecondary: '#6a6053',
  accent: '#8a5712',
  onAccent: '#fffcf7',
  danger: '#b3372b',
  shelfTop: '#dfc9a5',
  shelfFront: '#c2a67a',
  scrim: 'rgba(32, 27, 21, 0.45)',
  shadow: 'rgba(74, 52, 24, 0.26)',
  textSelection: 'rgba(138, 87, 18, 0.3)',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Opaque enough that dark-scheme text keeps a 4.5:1 contrast above a white page. */
export const CAMERA_OVERLAY_COLOR = 'rgba(17, 15, 13, 0.92)';
