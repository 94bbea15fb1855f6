import { foldText, listWords, startsInLowerCase } from './textPatterns';

/** Folded and without spaces, because end markers are often letter-spaced. */
const END_MARKERS = new Set(
  `theend end finis fin fine fim fi ende einde slut slutt loppu koniec konec kraj vege sfarsit son
  tamat 完 終 终 了 終わり おわり 全书完 全書完 全文完 끝 समाप्त`.split(/\s+/),
);

/** True for "THE END" and its translations. A lower-case "the end." finishes a sentence. */
export function isEndMarker(text: string): boolean {
  return !startsInLowerCase(text) && END_MARKERS.has(listWords(foldText(text)).join(''));
}
