import { getSum } from './arrays';
import { foldText, UNSPACED_CHARACTER, UNSPACED_CHARACTERS } from './textPatterns';

const MIN_PHRASE_WORD_COUNT = 6;
const MAX_PHRASE_WORD_COUNT = 10;
/** The shortest word sequence that counts as shared text. Pairs such as "of the" occur anywhere. */
const NGRAM_WORD_COUNT = 3;
/** The minimum distance between the two phrases, as a fraction of the searchable lines. */
const MIN_SEPARATION_RATIO = 1 / 3;

const PADDED_CHARACTERS = new RegExp(` ?(${UNSPACED_CHARACTER.source}) ?`, 'g');
const OUTER_PUNCTUATION = /^\p{P}+|\p{P}+$/gu;
/** Apostrophes, hyphens, digits and inner capitals vary between editions or are misrecognized. */
const SEARCHABLE_WORD = /^(\p{L}[\p{Ll}\p{Lo}\p{M}]*|\p{Lu}+)$/u;

interface Candidate {
  words: string[];
  lineIndex: number;
}

/** Surrounds each Chinese or Japanese character with spaces, so that it counts as a word. */
function padUnspacedCharacters(text: string): string {
  return text.replace(UNSPACED_CHARACTERS, ' $& ');
}

function listFoldedWords(text: string): string[] {
  return padUnspacedCharacters(foldText(text)).match(/[\p{L}\p{M}\d]+/gu) ?? [];
}

function listWindows(words: string[], size: number): string[][] {
  return words
    .map((_, index) => words.slice(index, index + size))
    .filter(({ length }) => length === size);
}

/** Lists the word trigrams of `text`, or all of a shorter text, delimited by spaces. */
function listNgrams(text: string): string[] {
  const words = listFoldedWords(text);
  const size = Math.min(NGRAM_WORD_COUNT, words.length);
  return listWindows(words, size).map((ngram) => ` ${ngram.join(' ')} `);
}

function containsNgram({ words }: Candidate, ngrams: string[]): boolean {
  const phrase = ` ${foldText(words.join(' '))} `;
  return ngrams.some((ngram) => phrase.includes(ngram));
}

function endsMidWord(line: string): boolean {
  return /[\p{L}\p{M}-]$/u.test(padUnspacedCharacters(line));
}

function listCandidates(lines: string[]): Candidate[] {
  return lines.flatMap((line, lineIndex) => {
    const lineWords = padUnspacedCharacters(line)
      .trim()
      .split(/[\s—–]+/)
      .map((token) => token.replace(OUTER_PUNCTUATION, ''));
    if (endsMidWord(lines[lineIndex - 1] ?? '')) lineWords.shift();
    if (endsMidWord(line)) lineWords.pop();

    const windows: string[][] = [];
    for (let size = MAX_PHRASE_WORD_COUNT; size >= MIN_PHRASE_WORD_COUNT; size -= 1) {
      windows.push(...listWindows(lineWords, size));
    }
    return windows
      .filter((words) => words.every((word) => SEARCHABLE_WORD.test(word)))
      .map((words) => ({ words, lineIndex }));
  });
}

/** Long words are rare in every language, so a word scores the square of its length. */
function scoreDistinctiveness({ words }: Candidate, privateWords: Set<string>): number {
  const publicWords = words.filter((word) => !privateWords.has(foldText(word)));
  return getSum(publicWords.map((word) => word.length ** 2));
}

/**
 * Selects up to two phrases, in page order and without punctuation, that share no text with
 * `privateTexts`. Each of `lines` ends in its separator, as `resolveLineBreaks` returns it.
 */
export function selectSearchPhrases(lines: string[], privateTexts: string[]): string[] {
  const privateNgrams = privateTexts.flatMap(listNgrams);
  const privateWords = new Set(privateTexts.flatMap(listFoldedWords));
  const [best, ...others] = listCandidates(lines)
    .filter((candidate) => !containsNgram(candidate, privateNgrams))
    .map((candidate) => ({ ...candidate, score: scoreDistinctiveness(candidate, privateWords) }))
    .sort((a, b) => b.score - a.score);
  if (!best) return [];

  const bestNgrams = listNgrams(best.words.join(' '));
  const second = others.find(
    (candidate) =>
      Math.abs(candidate.lineIndex - best.lineIndex) >= MIN_SEPARATION_RATIO * lines.length &&
      !containsNgram(candidate, bestNgrams),
  );
  return (second ? [best, second] : [best])
    .sort((a, b) => a.lineIndex - b.lineIndex)
    .map(({ words }) => words.join(' ').replace(PADDED_CHARACTERS, '$1'));
}
