import { getCoverSize } from '@/features/covers/coverSize';
import { getSpineSize } from '@/features/covers/spineSize';
import { fitCoverTitle, stackCharacters } from '@/features/covers/titleFit';
import { getSpineBackground } from '@/theme/spineColors';

describe('getCoverSize', () => {
  it.each([
    ['square', 1, { width: 100, height: 100 }],
    ['narrow', 0.5, { width: 75, height: 150 }],
    ['nearly 2:3', 0.64, { width: 100, height: 150 }],
  ])('fits a %s image into the slot', (_, aspectRatio, expectedSize) => {
    expect(getCoverSize(100, aspectRatio)).toEqual(expectedSize);
  });
});

describe('generated spine', () => {
  it('has the same color and size in every release', () => {
    expect([getSpineBackground('Middlemarch'), getSpineSize('Middlemarch')]).toEqual([
      '#35553f',
      { width: 37, height: 158 },
    ]);
  });

  it('uses smaller type for a long word', () => {
    expect(fitCoverTitle('Frankenstein', 70, 14)).toBeLessThan(fitCoverTitle('Emma', 70, 14));
  });

  it('keeps a minimum size for a 300-character title', () => {
    expect(fitCoverTitle('word '.repeat(60), 70, 14)).toBeGreaterThan(8);
  });

  it('ends a stacked title that is too long with a vertical ellipsis', () => {
    expect(stackCharacters('吾輩は猫である', 4)).toBe('吾\n輩\nは\n︙');
  });
});
