import { PRESET_FEELINGS } from '@/domain/feeling';
import { COLORS } from '@/theme/colors';
import { getFeelingColor } from '@/theme/feelingColors';
import { SPINE_BACKGROUNDS, spineColors } from '@/theme/spineColors';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getMinContrast(textColors: readonly string[], backgrounds: readonly string[]) {
  const ratios = textColors.flatMap((text) =>
    backgrounds.map(
      (background) => (getLuminance(text) + 0.05) / (getLuminance(background) + 0.05),
    ),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each(['dark', 'light'])('%s scheme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  it('has a contrast of 4.5 for every text color on every surface', () => {
    const feelingColors = PRESET_FEELINGS.map(({ id }) => getFeelingColor(id, colorScheme));
    const textColors = [
      colors.textPrimary,
      colors.textSecondary,
      colors.accent,
      colors.danger,
      ...feelingColors,
    ];

    expect(
      getMinContrast(textColors, [colors.background, colors.surface, colors.surfaceRaised]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of 4.5 on filled buttons', () => {
    expect(
      getMinContrast([colors.onAccent], [colors.accent, colors.danger]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});

it('has a contrast of 4.5 on every generated spine', () => {
  expect(getMinContrast([spineColors.text], SPINE_BACKGROUNDS)).toBeGreaterThanOrEqual(4.5);
});
