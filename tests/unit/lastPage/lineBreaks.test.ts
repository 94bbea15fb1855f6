import { parseLines } from './fixtures';

describe('draftClosingLine', () => {
  it.each([
    ['a hyphenated word', 'She walked to the break-', 'water.', 'She walked to the breakwater.'],
    ['a capitalized compound', 'The ship was Anglo-', 'Dutch.', 'The ship was Anglo-Dutch.'],
    ['a three-part compound', 'He met his son-in-', 'law.', 'He met his son-in-law.'],
    ['a repeated compound', 'A sea-wall is a sea-', 'wall.', 'A sea-wall is a sea-wall.'],
    ['an unspaced dash', 'She waited a while—', 'nobody came.', 'She waited a while—nobody came.'],
    ['a spaced dash', 'She waited a while –', 'nobody came.', 'She waited a while – nobody came.'],
    ['a name', 'She left the key with', 'Edith.', 'She left the key with Edith.'],
    ['Chinese text', '她走上楼梯，回到房间，', '熄了灯。', '她走上楼梯，回到房间，熄了灯。'],
    ['Japanese text', '彼女は階段を上り、灯り', 'を消した。', '彼女は階段を上り、灯りを消した。'],
    ['Korean text', '그녀는 계단을 올라가', '불을 껐다.', '그녀는 계단을 올라가 불을 껐다.'],
  ])('joins lines at %s', (_name, line, nextLine, expected) => {
    expect(parseLines([line, nextLine]).draftClosingLine).toBe(expected);
  });

  it('inserts a space after a dash that ends a paragraph', () => {
    const page = parseLines(['and then she said—', { text: '“Come home.”', indentChars: 2 }]);

    expect(page.draftClosingLine).toBe('and then she said— “Come home.”');
  });

  it.each([
    [
      'capitalized verse',
      [
        'The tide goes out beyond the bar,',
        'And takes the little boats afar,',
        'And leaves the harbor to a star.',
      ],
    ],
    ['lower-case verse', ['the tide', 'goes out', 'and takes the little boats along']],
  ])('preserves the line breaks of %s', (_name, lines) => {
    expect(parseLines(lines).draftClosingLine).toBe(lines.join('\n'));
  });

  it('rejoins a verse line that is wider than the page', () => {
    const page = parseLines([
      'The tide goes out beyond the bar,',
      'And leaves the harbor to a single',
      { text: 'star.', indentChars: 4 },
    ]);

    expect(page.draftClosingLine).toBe(
      'The tide goes out beyond the bar,\nAnd leaves the harbor to a single star.',
    );
  });
});
