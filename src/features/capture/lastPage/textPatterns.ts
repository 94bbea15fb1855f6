/** Han, kana and full-width forms: Chinese and Japanese put no spaces between words. */
export const UNSPACED_CHARACTER = /[\u3001-\u30ff\u3400-\u9fff\uf900-\ufaff\uff01-\uff9f]/;
export const UNSPACED_CHARACTERS = new RegExp(UNSPACED_CHARACTER, 'g');

const SENTENCE_END = /[.!?…。！？।॥][\s"'”’“‘»«›‹」』)）\]*†‡]*$/;
const PAGE_NUMBER = /^[-–—[(·•~|\s]*(\d{1,3}|1[0-4]\d\d)[-–—\])·•~|\s]*$/;
/** Articles, prepositions and conjunctions that stay in lower case in titles and names. */
const MINOR_WORDS = new Set(
  `a an and at by for from in of on or the to with
  da de del der des di du e et la las le les los und van von y`.split(/\s+/),
);

/** Counts a full-width character as two, so that widths are comparable across scripts. */
export function countCharacterCells(text: string): number {
  const fullWidthCount = text.match(UNSPACED_CHARACTERS)?.length ?? 0;
  return text.length + fullWidthCount;
}

export function listWords(text: string): string[] {
  return text.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? [];
}

/** Lower-cases `text` and removes Latin diacritics, which recognition often loses. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

export function startsInLowerCase(text: string): boolean {
  return /^\P{L}*\p{Ll}/u.test(text);
}

export function startsInUpperCase(text: string): boolean {
  return /^\P{L}*\p{Lu}/u.test(text);
}

export function startsWithMinorWord(text: string): boolean {
  return MINOR_WORDS.has(listWords(text.toLowerCase())[0] ?? '');
}

/** True for "The Mill on the Floss" and for "THE MILL ON THE FLOSS". */
export function isTitleCase(text: string): boolean {
  return (
    startsInUpperCase(text) &&
    listWords(text).every((word) => /\p{Lu}/u.test(word) || MINOR_WORDS.has(word))
  );
}

/** True for prose and verse; false for titles, numbers and symbols. */
export function isRunningText(text: string): boolean {
  return listWords(text).length > 0 && !isTitleCase(text);
}

/** True for running text whose sentence continues on the next line. */
export function endsMidSentence(text: string): boolean {
  return isRunningText(text) && !endsSentence(text);
}

/** True for a number below 1500, optionally decorated. A larger number is a year or a title. */
export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}
