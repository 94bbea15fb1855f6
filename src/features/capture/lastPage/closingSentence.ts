import { startsInLowerCase } from './textPatterns';

/** Captures the last word, the terminal punctuation and the closing quotation marks. */
const SPACED_BOUNDARY =
  /([\p{L}\p{M}\d]*)\s?([.!?…।॥](?:\s?[.!?…])*)((?:["'”’“‘»«)\]]| »(?=\s))*)[*†‡]?\s+/gu;
const UNSPACED_BOUNDARY = /[。！？]+([」』”’）]*)\s*/g;
const OPENING_PUNCTUATION = /^["'“‘«„「『—]/;
const MAX_ABBREVIATION_LENGTH = 5;
const ABBREVIATIONS = new Set(
  `Mr Mrs Ms Messrs Dr Prof Rev Hon St Ste Mt Jr Sr Sra Srta Capt Col Gen Lt Lieut Maj Sgt Gov Esq
  Co Mme Mlle MM Mgr Dra Ud Vd Sig Hr Fr Frl Nr bzw cf viz vol vs`
    .toLowerCase()
    .split(/\s+/),
);
/** Each closing quotation mark, and the pattern of a mark that opens it. */
const OPENING_MARKS = new Map([
  ['”', /[“„"]/],
  ['"', /[“„"]/],
  ['“', /[„"]/],
  ['’', /‘|(^|\P{L})['’]\p{L}/u],
  ["'", /‘|(^|\P{L})['’]\p{L}/u],
  ['»', /«/],
  ['«', /»/],
  ['」', /「/],
  ['』', /『/],
]);

interface Boundary {
  /** The offset at which the next sentence starts. */
  offset: number;
  /** False when the punctuation could also occur inside a sentence. */
  isCertain: boolean;
}

function isAbbreviation(word: string): boolean {
  return /^\p{Lu}$|^\p{Ll}$/u.test(word) || ABBREVIATIONS.has(word.toLowerCase());
}

function listSpacedBoundaries(text: string): Boundary[] {
  return Array.from(text.matchAll(SPACED_BOUNDARY)).flatMap((match) => {
    const [matchedText, word = '', punctuation = '', closingMarks] = match;
    const offset = match.index + matchedText.length;
    const remainder = text.slice(offset);
    if (startsInLowerCase(remainder) || /^\d/.test(remainder)) return [];

    if (/^[.।॥]$/.test(punctuation)) {
      if (!closingMarks && isAbbreviation(word)) return [];
      // A short capitalized word can be an unlisted abbreviation.
      return { offset, isCertain: !/^\p{Lu}/u.test(word) || word.length > MAX_ABBREVIATION_LENGTH };
    }
    // A sentence can continue after an ellipsis, and after speech: “Why?” Anna asked.
    const canContinue = Boolean(closingMarks) || /[.…]/.test(punctuation);
    return canContinue && !OPENING_PUNCTUATION.test(remainder) ? [] : { offset, isCertain: false };
  });
}

function listUnspacedBoundaries(text: string): Boundary[] {
  return Array.from(text.matchAll(UNSPACED_BOUNDARY)).flatMap((match) => {
    const [matchedText, closingMarks] = match;
    const offset = match.index + matchedText.length;
    if (closingMarks && !OPENING_PUNCTUATION.test(text.slice(offset))) return [];
    return { offset, isCertain: matchedText.startsWith('。') };
  });
}

function listBoundaries(text: string): Boundary[] {
  return [...listSpacedBoundaries(text), ...listUnspacedBoundaries(text)].filter(({ offset }) =>
    /\p{L}/u.test(text.slice(offset)),
  );
}

function getLastOffset(boundaries: Boundary[]): number {
  return Math.max(0, ...boundaries.map(({ offset }) => offset));
}

/** True when `text` ends inside speech that began mid-sentence: She said, “Wait. */
function endsInEmbeddedQuotation(text: string): boolean {
  return /[\p{L},:：—]\s?(“[^“”"]*|«[^«»]*|„[^“”"]*|「[^」]*|"\p{L}[^"”]*)$/u.test(text);
}

function removeUnmatchedClosingMarks(sentence: string): string {
  const openingMark = OPENING_MARKS.get(sentence.slice(-1));
  const remainder = sentence.slice(0, -1).trimEnd();
  if (!openingMark || openingMark.test(remainder)) return sentence;
  return removeUnmatchedClosingMarks(remainder);
}

/** Returns the most probable last sentence of `text`. */
export function findClosingSentence(text: string): string {
  return removeUnmatchedClosingMarks(text.slice(getLastOffset(listBoundaries(text))));
}

/** Returns an offset at or before the last sentence's start, however its punctuation is read. */
export function findCertainSentenceStart(text: string): number {
  return getLastOffset(
    listBoundaries(text).filter(
      ({ offset, isCertain }) => isCertain && !endsInEmbeddedQuotation(text.slice(0, offset)),
    ),
  );
}
