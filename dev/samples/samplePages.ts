export interface SamplePage {
  runningHeader: string | null;
  bodyLines: string[];
  pageNumber: string;
}

/** The last pages of Middlemarch and Frankenstein. The stand-in's full-text search has both. */
export const SAMPLE_PAGES: Record<'withHeader' | 'withoutHeader', SamplePage> = {
  withHeader: {
    runningHeader: 'MIDDLEMARCH',
    bodyLines: [
      'Her finely-touched spirit had still its fine',
      'issues, though they were not widely visible.',
      'Her full nature, like that river of which',
      'Cyrus broke the strength, spent itself in',
      'channels which had no great name on the',
      'earth. But the effect of her being on those',
      'around her was incalculably diffusive: for',
      'the growing good of the world is partly',
      'dependent on unhistoric acts; and that',
      'things are not so ill with you and me as',
      'they might have been, is half owing to the',
      'number who lived faithfully a hidden life,',
      'and rest in unvisited tombs.',
    ],
    pageNumber: '838',
  },
  withoutHeader: {
    runningHeader: null,
    bodyLines: [
      'Soon these burning miseries will be extinct.',
      'I shall ascend my funeral pile triumphantly',
      'and exult in the agony of the torturing',
      'flames. The light of that conflagration will',
      'fade away; my ashes will be swept into the',
      'sea by the winds. My spirit will sleep in',
      'peace, or if it thinks, it will not surely',
      'think thus. Farewell.”',
      'He sprang from the cabin-window as he said',
      'this, upon the ice raft which lay close to',
      'the vessel. He was soon borne away by the',
      'waves and lost in darkness and distance.',
    ],
    pageNumber: '225',
  },
};
