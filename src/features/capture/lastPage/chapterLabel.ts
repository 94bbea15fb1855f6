import { foldText } from './textPatterns';

function buildAlternation(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join('|')})`;
}

const DIVISION = buildAlternation(`
  chapter chap ch book part volume vol section canto act scene stave letter
  chapitre livre partie tome chant acte kapitel buch teil band gesang akt aufzug abschnitt
  capitulo capitolo libro livro parte tomo acto atto hoofdstuk deel boek kapittel luku
  rozdzial rozdział ksiega czesc kapitola fejezet bolum`);
const UNNUMBERED_DIVISION = buildAlternation(`
  epilog(?:ue|o)? epiloog prolog(?:ue|o)? conclusione? conclusao afterword postscript postface
  appendix coda finale envoi nachwort schluss nawoord chapter
  エピローグ あとがき 終章 终章 最終章 尾声 尾聲 后记 後記 에필로그 उपसंहार`);
const ROMAN_NUMERAL = '(?=[clxvi])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const NUMBER = buildAlternation(`
  \\d+(?:st|nd|rd|th|e|er)? ${ROMAN_NUMERAL}
  one two three four five six seven eight nine ten eleven twelve hundred last final
  first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  (?:twen|thir|fou?r|fif|six|seven|eigh|nine)(?:teen|teenth|ty|tieth)
  un deux trois quatre cinq premiere? seconde derniere? [a-z]+ieme
  eins zwei drei (?:ers|zwei|drit|vier|funf|sechs|sieb|ach|neun|[a-z]*zehn|elf|zwolf|[a-z]+igs|letz)te[rs]?
  uno dos tres due tre primer tercer
  (?:prim|primer|primeir|segund|second|tercer|terceir|terz|[cq]uart|quint|se[xs]t|se[pt]?tim|o[cti]tav|noven|non|decim|ultim)[oa]`);
const NUMBERS = `${NUMBER}(?: ${NUMBER})*`;
const NUMBERED_DIVISION = `(?:${DIVISION} (?:the )?${NUMBERS}|${NUMBERS} ${DIVISION})`;
const LABEL = `(?:the |l )?(?:${NUMBERED_DIVISION}|${UNNUMBERED_DIVISION})`;

const LABEL_PATTERNS = [
  new RegExp(`^${LABEL}(?: ${LABEL})*$`),
  new RegExp(`^${ROMAN_NUMERAL}$`),
  // Recognition confuses the strokes of a Roman numeral: "XXII" becomes "XXH" or "XXl1".
  new RegExp(`^${DIVISION} [clxvi][clxvih1]*$`),
  /^(?:第|제) ?[\d〇零一二三四五六七八九十百千]+ ?[章回部卷巻編篇節节話幕장부권]/,
  /^(?:अध्याय|भाग|खंड) [\d०-९]+$/,
];

/** True when `header` names a division of a book, which identifies no book in a search. */
export function isChapterLabel(header: string): boolean {
  const [label = ''] = foldText(header).split(/[:—]/);
  const words = label.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return LABEL_PATTERNS.some((pattern) => pattern.test(words.join(' ')));
}
