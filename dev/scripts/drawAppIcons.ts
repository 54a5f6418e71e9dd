// Draws the app's icon, splash and notification mark into app/assets.
import path from 'node:path';
import sharp from 'sharp';

import { palette } from '../../app/src/theme/palette';
import { PROJECT_ROOT } from '../src/server/environment';

/** Two people who hold one bar: their heads and bodies are a barbell's plates. */
function mark(color: string, scale: number): string {
  const half = `<circle cx="-190" cy="-215" r="72"/><rect x="-255" y="-115" width="130" height="400" rx="58"/><rect x="-370" y="-35" width="85" height="240" rx="42"/>`;
  return `<g fill="${color}" transform="scale(${scale})">${half}<g transform="scale(-1 1)">${half}</g><rect x="-140" y="50" width="280" height="70"/></g>`;
}

const PICTURES = {
  icon: [
    1024,
    `<rect x="-512" y="-512" width="1024" height="1024" fill="${palette.accent}"/>${mark(palette.onAccent, 1)}`,
  ],
  splash: [
    512,
    `<circle r="512" fill="${palette.accent}"/>${mark(palette.onAccent, 0.9)}`,
  ],
  'mark-dark': [1024, mark(palette.onAccent, 0.65)],
  notification: [96, mark('#fff', 1.3)],
} as const;

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(PROJECT_ROOT, 'app/assets', `${name}.png`));
}
