import { PRESET_FEELINGS } from '@/domain/feeling';
import { encodeBackup } from '@/features/backup/backupFile';

import { getWorkByTitle } from '../../../dev/openLibrary/catalogue';
import { createSampleJournal } from '../../../dev/samples/sampleJournal';
import type { Preview } from './preview';

const LONG_TITLE =
  'The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner: Who lived Eight and Twenty Years, all alone in an un-inhabited Island on the Coast of America, near the Mouth of the Great River of Oroonoque; Having been cast on Shore by Shipwreck, wherein all the Men perished but him';

const LONG_FEELING = {
  id: '00000000-0000-4000-8000-0000000000ff',
  label: 'Wonderfully overwhelmed by awe',
  isPreset: false,
  isHidden: false,
  sortOrder: 8,
};

const EXTREME_BOOKS = [
  {
    title: LONG_TITLE,
    author: 'Daniel Defoe, with an introduction and notes by several hands, '
      .repeat(4)
      .slice(0, 200),
    closingLine:
      'All these things, with some very surprising incidents in some new adventures of my own, I may perhaps give a farther account of hereafter. '
        .repeat(15)
        .slice(0, 2000),
    feelingIds: [LONG_FEELING, ...PRESET_FEELINGS.slice(0, 4)].map(({ id }) => id),
  },
  {
    title: '吾輩は猫である',
    author: '夏目漱石',
    closingLine: '南無阿弥陀仏南無阿弥陀仏。ありがたいありがたい。',
  },
  {
    title: 'رحلة ابن بطوطة',
    author: 'ابن بطوطة',
    closingLine: 'انتهت الرحلة (2024).\nوالحمد لله.',
  },
  { title: 'Winter Poems', author: null, closingLine: 'snow\n\n  then nothing' },
  {
    title: 'The Little Prince',
    author: 'Antoine de Saint-Exupéry',
    coverId: getWorkByTitle('The Little Prince').coverId,
  },
  {
    title: 'The Call of the Wild',
    author: 'Jack London',
    coverId: getWorkByTitle('The Call of the Wild').coverId,
  },
  { title: 'Donaudampfschifffahrtsgesellschaft', author: null },
  { title: 'Преступление и наказание', author: 'Фёдор Достоевский' },
  { title: 'Winter Poems', author: null, closingLine: 'snow, again' },
];

/** Restores the longest texts, other scripts, unusual covers and a reread into an empty shelf. */
export async function restoreExtremeJournal(preview: Preview) {
  const endings = createSampleJournal(EXTREME_BOOKS.length).endings.map((ending, index) => {
    const { title, author, coverId = null, ...changes } = EXTREME_BOOKS[index];
    return { ...ending, ...changes, book: { ...ending.book, title, author, coverId } };
  });
  const bytes = encodeBackup({ feelings: [...PRESET_FEELINGS, LONG_FEELING], endings }, new Date());
  await preview.pressButtons('Restore from a backup');
  await preview.pickFile(new TextDecoder().decode(bytes));
  await preview.pressButtons('Restore', 'See your shelf');
}
