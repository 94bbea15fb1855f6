import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Cover, Edition } from '../catalogue';
import paletteRecords from './palettes.json';
import { buildAuthorMarkup, buildTitleMarkup, FONT_OPTIONS } from './typography';

const PALETTES: Record<string, Record<string, string>> = paletteRecords;

// Template units: x is 0 at the center of the cover and y is 0 at its top.
const COVER_HEIGHT = 300;
const COVER_WIDTHS: Record<Cover['format'], number> = { standard: 200, square: 300, narrow: 150 };
const TEXT_MARGIN = 19;

export interface BoundingBox {
  widthPx: number;
  heightPx: number;
}

/** Templates refer to palette colors by class name; the class `line` strokes instead of filling. */
function buildStyleSheet(paletteName: string): string {
  const palette = PALETTES[paletteName];
  if (!palette) throw new RangeError(`palettes.json has no palette named "${paletteName}"`);
  const colorRules = Object.entries(palette).map(
    ([className, color]) => `.${className} { fill: ${color}; color: ${color} }`,
  );
  return [...colorRules, '.line { fill: none; stroke: currentColor }'].join('\n');
}

/** Renders the largest PNG that fits in `boundingBox`. */
export function renderCover(edition: Edition, cover: Cover, boundingBox: BoundingBox): Buffer {
  const width = COVER_WIDTHS[cover.format];
  const textWidth = width - 2 * TEXT_MARGIN;
  const template = readFileSync(path.join(__dirname, 'templates', `${cover.template}.svg`), 'utf8');
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-width / 2} 0 ${width} ${COVER_HEIGHT}">
      <style>${buildStyleSheet(cover.palette)}</style>
      <defs><g id="author">${buildAuthorMarkup(edition.author, textWidth)}</g></defs>
      <rect class="background" x="-100%" width="200%" height="200%"/>
      ${template}
      <g class="text">${buildTitleMarkup(edition.title, textWidth)}</g>
    </svg>`;
  const scale = Math.min(boundingBox.widthPx / width, boundingBox.heightPx / COVER_HEIGHT);
  const renderer = new Resvg(svg, { font: FONT_OPTIONS, fitTo: { mode: 'zoom', value: scale } });
  return renderer.render().asPng();
}
