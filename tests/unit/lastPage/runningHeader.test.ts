import type { TypesetLine } from '../../../dev/fakes/buildRecognition';
import { BODY, HEADER, parseLines } from './fixtures';

const NUMBER_AT_RIGHT: TypesetLine = { text: '215', align: 'right', gapLines: -1 };

describe('runningHeader', () => {
  it.each([
    ['Edith Marlowe', 'Edith Marlowe'],
    ['La route du sel', 'La route du sel'],
    ['214 THE SALT ROAD', 'THE SALT ROAD'],
    ['The Salt Road | 215', 'The Salt Road'],
    ['Canto 33', 'Canto 33'],
    ['IT', 'IT'],
    ['1984', '1984'],
  ])('reads a centered "%s" as "%s"', (text, expected) => {
    expect(parseLines([{ text, align: 'center' }, ...BODY]).runningHeader).toBe(expected);
  });

  it('keeps a number in the title when the page number is separate', () => {
    expect(parseLines(['PIER 39', NUMBER_AT_RIGHT, ...BODY]).runningHeader).toBe('PIER 39');
  });

  it('is found above a one-line body', () => {
    const page = parseLines([
      HEADER,
      { text: 'to her narrow room and put out the lamp.', gapLines: 1 },
    ]);

    expect(page.runningHeader).toBe('THE SALT ROAD');
  });

  it.each<[string, TypesetLine[]]>([
    ['the first line of a paragraph', []],
    ['a sentence before a section break', ['Nobody came.']],
    ['a name before a section break', ['Edith Marlowe']],
    ['the last line of a stanza', ['And all the boats were gone']],
    ['a numbered verse line', ['And all the boats were gone', NUMBER_AT_RIGHT]],
    ['a centered inscription', [{ text: 'LOST AT SEA.', align: 'center' }]],
    ['centered speech', [{ text: '“Edith Marlowe”', align: 'center' }]],
  ])('is null when the page starts with %s', (_name, lines) => {
    expect(parseLines([...lines, ...BODY]).runningHeader).toBeNull();
  });
});
