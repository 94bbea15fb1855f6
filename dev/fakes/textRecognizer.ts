import type { TextRecognition, TextRecognizer } from '@/services/textRecognizer';

import { SAMPLE_PAGES, type SamplePage } from '../samples/samplePages';
import { buildRecognition } from './buildRecognition';
import type { ConditionsStore } from './conditions';

export function recognizeSamplePage({
  runningHeader,
  bodyLines,
  pageNumber,
}: SamplePage): TextRecognition {
  const [firstLine = '', ...otherLines] = bodyLines;
  return buildRecognition([
    ...(runningHeader === null ? [] : [{ text: runningHeader, align: 'center' } as const]),
    { text: firstLine, gapLines: 1 },
    ...otherLines,
    { text: 'THE END', align: 'center', gapLines: 2 },
    { text: pageNumber, align: 'center', gapLines: 4 },
  ]);
}

export function createFakeTextRecognizer(
  conditions: ConditionsStore,
  latencyMs: number,
): TextRecognizer {
  return {
    recognizeText: async () => {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
      const { page } = conditions.getState();
      return page === 'blank' ? { blocks: [] } : recognizeSamplePage(SAMPLE_PAGES[page]);
    },
  };
}
