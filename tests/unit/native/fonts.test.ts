import fontkit from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';

import { getProjectPath, listFontFiles } from './projectFiles';

// iOS resolves fontFamily by PostScript name, and Android by file name.
it.each(listFontFiles())('names %s after its PostScript name', (fileName) => {
  const font = fontkit.create(readFileSync(getProjectPath(`assets/fonts/${fileName}`)));

  expect(`${font.postscriptName}.ttf`).toBe(fileName);
});
