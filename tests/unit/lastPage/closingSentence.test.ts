import {
  findCertainSentenceStart,
  findClosingSentence,
} from '@/features/capture/lastPage/closingSentence';

describe('findClosingSentence', () => {
  it.each([
    'She went home.',
    'She met Mrs. Marlowe at St. Anne’s.',
    'It was signed by J. R. Marlowe.',
    '“Is it over?” she asked.',
    '“Is it over?” Edith asked.',
    'She waited... And waited.',
    '¿Quién lo sabe?',
    '« Rentrons. »',
    'And then the tide',
  ])('returns all of "%s"', (sentence) => {
    expect(findClosingSentence(`The boats came in. ${sentence}`)).toBe(sentence);
  });

  it.each([
    ['“Is it over?” “It is.”', '“It is.”'],
    ['“It is late. Come home.”', 'Come home.'],
    ['‘It is late. Don’t stay.’', 'Don’t stay.'],
    ['»Es ist spät.« Sie ging.', 'Sie ging.'],
    ['船が着いた。彼女は帰った。', '彼女は帰った。'],
    ['夜だ。「帰ろう。」と彼女は言った。', '「帰ろう。」と彼女は言った。'],
    ['रात हो गई। वह घर गई।', 'वह घर गई।'],
    ['and put out the lamp.', 'and put out the lamp.'],
  ])('reduces "%s" to "%s"', (text, expected) => {
    expect(findClosingSentence(text)).toBe(expected);
  });
});

describe('findCertainSentenceStart', () => {
  it.each([
    ['an exclamation mark', 'She called, but alas! Edith had gone.'],
    ['an unlisted abbreviation', 'She wrote to Cmdr. Marlowe.'],
    ['a period in embedded speech', 'She said, “It is late. Come home.”'],
  ])('does not stop at %s', (_name, sentence) => {
    const text = `The boats came in. ${sentence}`;

    expect(text.slice(findCertainSentenceStart(text))).toBe(sentence);
  });
});
