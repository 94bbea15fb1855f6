import { encodeBackup } from '@/features/backup/backupFile';

import { createSampleJournal } from '../../../dev/samples/sampleJournal';
import type { Preview } from '../support/preview';
import { SAMPLE_SHELF, type ScreenStates } from './screenState';

const SAMPLE_BACKUP = new TextDecoder().decode(encodeBackup(createSampleJournal(31), new Date()));
const OPEN_FEELINGS = ['Settings', /^Manage feelings/];
const OPEN_BACKUP = ['Settings', /^Back up and restore/];

const toggleReminder = ({ page }: Preview) => page.getByRole('switch').click();
const pickSampleBackup = (preview: Preview) => preview.pickFile(SAMPLE_BACKUP);

async function saveWistfulEnding(preview: Preview) {
  await preview.searchTitle('The Hobbit');
  await preview.pickMatch('The Hobbit');
  await preview.writeEnding('And the lamp went out.');
  await preview.pressButtons('New feeling…');
  await preview.getField('Feeling').fill('Wistful');
  await preview.pressButtons('Add feeling', 'Save');
}

export const SETTINGS_STATES: ScreenStates = {
  'settings-reminder-off': { steps: ['Settings'], text: 'Never backed up' },
  'settings-reminder-on': { steps: ['Settings', toggleReminder], text: 'Next on' },
  'settings-reminder-denied': {
    options: { notificationPermission: 'denied' },
    steps: ['Settings', toggleReminder],
    text: 'Allow notifications in system settings',
  },
  'settings-appearance': { steps: ['Settings', /^Appearance/], text: 'Light' },
  'settings-privacy': { steps: ['Settings', 'Privacy'], text: 'Stays on this phone' },
  'settings-delete-all': {
    options: SAMPLE_SHELF,
    steps: ['Settings', 'Delete all data'],
    text: 'erases 31 endings',
  },
  'feelings-list': {
    options: SAMPLE_SHELF,
    steps: [saveWistfulEnding, ...OPEN_FEELINGS],
    text: 'Presets',
  },
  'feelings-rename': {
    options: SAMPLE_SHELF,
    steps: [...OPEN_FEELINGS, /^Haunted/],
    text: 'Edit feeling',
  },
  'feelings-duplicate-label': {
    options: SAMPLE_SHELF,
    steps: [
      ...OPEN_FEELINGS,
      /^Haunted/,
      (preview) => preview.getField('Feeling').fill('hopeful'),
      'Rename',
    ],
    text: 'You already have a feeling',
  },
  'feelings-hidden-preset': {
    options: SAMPLE_SHELF,
    steps: [...OPEN_FEELINGS, /^Stunned/, 'Hide feeling'],
    text: 'Hidden ·',
  },
  'feelings-deletion-blocked': {
    steps: [saveWistfulEnding, ...OPEN_FEELINGS, /^Wistful/, 'Delete feeling'],
    text: 'the only feeling',
  },
  'backup-never': { options: SAMPLE_SHELF, steps: OPEN_BACKUP, text: 'One file holds' },
  'backup-restore-preview': {
    options: { sampleSize: 4 },
    steps: [...OPEN_BACKUP, pickSampleBackup],
    text: 'Restore this backup?',
  },
  'backup-restored': {
    steps: [...OPEN_BACKUP, pickSampleBackup, 'Restore'],
    text: '31 endings restored',
  },
  'backup-invalid-file': {
    steps: [...OPEN_BACKUP, (preview) => preview.pickFile(SAMPLE_BACKUP.slice(0, 900))],
    text: 'incomplete or damaged',
  },
};
