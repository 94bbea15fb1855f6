/** Colors of the exported PDF. Neutral grays print with black ink alone. */
export const PRINT_COLORS = {
  paper: '#ffffff',
  ink: '#111111',
  secondaryInk: '#555555',
} as const;
