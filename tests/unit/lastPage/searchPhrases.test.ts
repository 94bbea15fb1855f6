import fc from 'fast-check';

import { selectSearchPhrases } from '@/features/capture/lastPage/searchPhrases';

import { ENDING_LINES, parseLines } from './fixtures';

const SEED = 7;

function listTrigrams(text: string) {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return words.slice(2).map((_, index) => words.slice(index, index + 3).join(' '));
}

describe('searchPhrases', () => {
  it('is empty when the page holds only the draft', () => {
    expect(parseLines(ENDING_LINES).searchPhrases).toEqual([]);
  });

  it('is empty when the closing sentence fills the page', () => {
    const page = parseLines([
      'Marguerite counted the lanterns along the breakwater',
      'while the boats came in on the late tide, and Capt.',
      'Marlowe, who remembered the year of the great flood,',
      'stood at the end of the quay with his hat in his hand',
      'until it was dark.',
    ]);

    expect(page.searchPhrases).toEqual([]);
  });

  it('skips an earlier repetition of the ending', () => {
    const page = parseLines([
      'Every night she CLIMBED, the stairs creaking loudly.',
      ...ENDING_LINES,
    ]);

    expect(page.searchPhrases).toEqual([]);
  });

  it('withholds an ending followed by back matter that is set like the body', () => {
    const page = parseLines([
      ...ENDING_LINES,
      { text: 'The author was born in Malta and worked for years as', gapLines: 2 },
      'a pilot. She has written four novels and many poems.',
      'She lives by the sea.',
    ]);

    expect(page.searchPhrases).toEqual([]);
  });

  it('withholds an ending followed by a signature that is set like the body', () => {
    expect(parseLines([...ENDING_LINES, 'EDITH MARLOWE.']).searchPhrases).toEqual([]);
  });

  it('has 6 to 10 words and shares no trigram with the ending', () => {
    const words = fc.constantFrom('the', 'tide', 'came', 'in', 'late,', 'home. She', 'Mr. Marlowe');
    const lines = fc.array(words, { minLength: 7, maxLength: 12 }).map((line) => line.join(' '));

    fc.assert(
      fc.property(fc.array(lines, { minLength: 6, maxLength: 20 }), (texts) => {
        const page = parseLines(texts);

        fc.pre(page.searchPhrases.length > 0);
        const endingTrigrams = [page.draftClosingLine, page.closingSentence].flatMap(listTrigrams);
        for (const phrase of page.searchPhrases) {
          expect(phrase).toMatch(/^\w+( \w+){5,9}$/);
          expect(
            listTrigrams(phrase).filter((trigram) => endingTrigrams.includes(trigram)),
          ).toEqual([]);
        }
      }),
      { seed: SEED },
    );
  });
});

describe('selectSearchPhrases', () => {
  it('excludes a private text of fewer than three words', () => {
    const lines = ['and so nobody came to the harbor that day '];

    expect(selectSearchPhrases(lines, ['Nobody came.'])).toEqual(['came to the harbor that day']);
  });

  it('omits both halves of a hyphenated word', () => {
    const lines = [
      'she counted all the lanterns along the break',
      'water while the boats came slowly in ',
    ];

    expect(selectSearchPhrases(lines, [])).toEqual([
      'she counted all the lanterns along the',
      'while the boats came slowly in',
    ]);
  });

  it('omits words with apostrophes or digits', () => {
    const lines = ['Edith’s brother counted lanterns along the old break1water '];

    expect(selectSearchPhrases(lines, [])).toEqual(['brother counted lanterns along the old']);
  });

  it('counts each Chinese character as a word', () => {
    expect(selectSearchPhrases(['夜里，渔船一艘接一艘回港。'], [])).toEqual(['渔船一艘接一艘回港']);
  });
});
