import { z } from 'zod';

import { SAMPLE_PAGES } from '../samples/samplePages';
import { getWorkByTitle, type Work } from './catalogue';
import { tokenizeText } from './tokenize';

export const searchInsideParametersSchema = z.object({
  q: z.string().min(1),
  limit: z.coerce.number().int().nonnegative().max(100).default(20),
});

interface Scan {
  identifier: string;
  work: Work;
  text: string;
}

function buildScan(identifier: string, title: string, bodyLines: string[]): Scan {
  return { identifier, work: getWorkByTitle(title), text: bodyLines.join(' ') };
}

/** Full-text search returns one hit per scan, and a work can have several scans. */
const SCANS = [
  buildScan('middlemarch00elio', 'Middlemarch', SAMPLE_PAGES.withHeader.bodyLines),
  buildScan('middlemarch01elio', 'Middlemarch', SAMPLE_PAGES.withHeader.bodyLines),
  buildScan('frankenstein00shel', 'Frankenstein', SAMPLE_PAGES.withoutHeader.bodyLines),
];

function containsPhrase(scan: Scan, phrase: string): boolean {
  return ` ${tokenizeText(scan.text).join(' ')} `.includes(` ${tokenizeText(phrase).join(' ')} `);
}

function buildHit({ identifier, work }: Scan, phrases: string[]): object {
  const editionKey = work.editions[0]?.key;
  return {
    fields: { identifier: [identifier], meta_title: [work.title], meta_creator: [work.author] },
    highlight: { text: phrases.map((phrase) => `{{{${phrase}}}}`) },
    edition: {
      key: editionKey,
      work_key: work.key,
      title: work.title,
      authors: [{ key: work.key.replace(/works(.*)W/, 'authors$1A'), name: work.author }],
      cover_url: work.coverId ? `//covers.openlibrary.org/b/id/${work.coverId}-M.jpg` : null,
      url: editionKey,
      ocaid: identifier,
    },
  };
}

/** Builds the body of `/search/inside.json`. Unquoted `q` is one phrase. */
export function searchInside({ q, limit }: z.output<typeof searchInsideParametersSchema>): object {
  const phrases = q.match(/"[^"]+"/g)?.map((phrase) => phrase.slice(1, -1)) ?? [q];
  const scans = SCANS.filter((scan) => phrases.every((phrase) => containsPhrase(scan, phrase)));
  const hits = scans.slice(0, limit).map((scan) => buildHit(scan, phrases));
  return { timed_out: false, hits: { total: scans.length, hits } };
}
