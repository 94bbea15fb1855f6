import { restoreExtremeJournal } from '../support/extremeJournal';
import type { Preview } from '../support/preview';
import { SAMPLE_SHELF, type ScreenStates } from './screenState';

const GATSBY_LINE =
  'So we beat on, boats against the current, borne back ceaselessly into the past.';

function writeGatsby(closingLine: string, ...feelingLabels: string[]) {
  return async (preview: Preview) => {
    await preview.searchTitle('The Great Gatsby');
    await preview.pickMatch('The Great Gatsby');
    await preview.writeEnding(closingLine, ...feelingLabels);
  };
}

const writeCompleteEnding = writeGatsby(GATSBY_LINE, 'Bittersweet', 'Haunted');

export const ENDING_STATES: ScreenStates = {
  'write-empty': { steps: [writeGatsby('')], text: 'Add the line and a feeling to save' },
  'write-typing': {
    options: { keyboard: 'on-screen' },
    steps: [writeGatsby(GATSBY_LINE)],
    text: 'Choose a feeling to save',
  },
  'write-complete': { steps: [writeCompleteEnding], text: '2 of 5' },
  'write-photo-draft': {
    steps: [
      (preview) => preview.startAddBook('Photograph last page'),
      'Take photo',
      (preview) => preview.pickMatch('Middlemarch'),
    ],
    text: 'Use the whole closing sentence',
  },
  'write-five-feelings': {
    steps: [writeGatsby(GATSBY_LINE, 'Haunted', 'Hopeful', 'Heartbroken', 'Unsettled', 'Stunned')],
    text: 'Five feelings at most',
  },
  'write-new-feeling': {
    options: { keyboard: 'on-screen' },
    steps: [
      writeCompleteEnding,
      'New feeling…',
      (preview) => preview.getField('Feeling').fill('Wistful'),
    ],
    text: 'Add feeling',
  },
  'write-near-limit': {
    steps: [writeGatsby(`${GATSBY_LINE} `.repeat(24))],
    text: '1,919 of 2,000',
  },
  'write-over-limit': {
    steps: [writeGatsby(`${GATSBY_LINE} `.repeat(26), 'Haunted')],
    text: '79 characters over the limit',
  },
  'write-right-to-left': {
    steps: [writeGatsby('انتهت الرحلة (2024).')],
    text: 'Choose a feeling to save',
  },
  'write-date-picker': {
    steps: [writeCompleteEnding, /^Finished on/],
    text: 'When did you finish?',
  },
  'write-change-book': {
    steps: [
      writeCompleteEnding,
      'Change',
      (preview) => preview.getField('Title').fill('Great Gatsby'),
    ],
    text: 'Look it up again',
  },
  'write-duplicate': {
    options: SAMPLE_SHELF,
    steps: [writeCompleteEnding, 'Save'],
    text: "You've kept an ending",
  },
  'write-discard': { steps: [writeCompleteEnding, 'Back'], text: 'Discard this ending?' },
  'write-save-failed': {
    steps: [writeCompleteEnding, (preview) => preview.setCondition('storage', 'full'), 'Save'],
    text: "Couldn't save this ending",
  },
  'detail-short': { options: SAMPLE_SHELF, steps: [/^The Great Gatsby,/], text: /^Saved/ },
  'detail-no-cover': { options: SAMPLE_SHELF, steps: [/^My Ántonia,/], text: /^Saved/ },
  'detail-long': { options: SAMPLE_SHELF, steps: [/^Middlemarch,/], text: /^Saved/ },
  'detail-longest': { steps: [restoreExtremeJournal, /^The Life and Strange/], text: /^Saved/ },
  'detail-verse': {
    steps: [
      restoreExtremeJournal,
      (preview) =>
        preview
          .getButton(/^Winter Poems/)
          .first()
          .click(),
    ],
    text: 'Other readings',
  },
  'detail-right-to-left': { steps: [restoreExtremeJournal, /^رحلة/], text: /^Saved/ },
  'detail-delete': {
    options: SAMPLE_SHELF,
    steps: [/^The Great Gatsby,/, 'Delete'],
    text: 'Delete this ending?',
  },
};
