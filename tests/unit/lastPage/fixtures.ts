import { parseLastPage } from '@/features/capture/parseLastPage';

import { buildRecognition, type TypesetLine } from '../../../dev/fakes/buildRecognition';

export const HEADER: TypesetLine = { text: 'THE SALT ROAD', align: 'center' };
export const END_MARKER: TypesetLine = { text: 'THE END', align: 'center', gapLines: 1 };

export const OPENING_LINES: TypesetLine[] = [
  { text: 'Marguerite counted the lanterns along the breakwater', gapLines: 1 },
  'while the boats came in one by one on the late tide,',
  'and the men on the quay had not a word to say to her.',
  'It was all as it had been in the year of the flood.',
  'Nobody remembered the harbormaster or his barometer,',
  'and the gulls had long since moved to the far shore.',
];
export const ENDING_LINES = [
  'By then it was dark, and the wind had dropped at last',
  'behind the hill. She climbed the stairs to her narrow',
  'room and put out the lamp.',
];
export const BODY = [...OPENING_LINES, ...ENDING_LINES];
export const DRAFT = ENDING_LINES.join(' ');

export function parseLines(lines: TypesetLine[]) {
  return parseLastPage(buildRecognition(lines));
}
