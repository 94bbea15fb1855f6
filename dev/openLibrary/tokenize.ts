/** Approximates Solr's analyzer: ignores case, accents, punctuation, possessives and plurals. */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}|['’]s\b/gu, '');
  // Periods inside a word are kept, so "J.R.R." is one token and does not match "J. R. R.".
  const words = foldedText.match(/[\p{L}\p{N}]+(?:\.[\p{L}\p{N}]+)*/gu) ?? [];
  return words.map((word) => word.replace(/(?<=.{3})s$/, ''));
}
