import { foldText, listWords, startsInLowerCase } from './textPatterns';

/** Folded and without spaces, because end markers are often letter-spaced. */
const END_MARKERS = new Set(
  `theend end finis fin fine fim fi ende einde slut slutt loppu koniec konec kraj vege sfarsit son
  tamat 完 終 终 了 終わり おわり 全书完 全書完 全文完 끝 समाप्त`.split(/\s+/),
);

const MAX_MARKER_WORD_COUNT = 2;

/** True for "THE END" and its translations. A lower-case "the end." finishes a sentence. */
export function isEndMarker(text: string): boolean {
  return !startsInLowerCase(text) && END_MARKERS.has(listWords(foldText(text)).join(''));
}

/** True for an upper-case line such as "END OF VOL. II." */
export function startsWithEndMarker(text: string): boolean {
  const words = listWords(text).slice(0, MAX_MARKER_WORD_COUNT);
  return [words[0] ?? '', words.join(' ')].some(
    (prefix) => prefix === prefix.toUpperCase() && isEndMarker(prefix),
  );
}
