// Draws the two Open Peeps (Pablo Stanley, CC0) of the Welcome screen into app/assets.
import path from 'node:path';
import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

import { PROJECT_ROOT } from '../src/server/environment';

const PORTRAITS: Record<string, StyleOptions<openPeeps.Options>> = {
  left: {
    head: ['bun'],
    skinColor: ['d08b5b'],
    clothingColor: ['fdea6b'],
    backgroundColor: ['e9b990'],
  },
  right: {
    head: ['flatTop'],
    skinColor: ['ae5d29'],
    clothingColor: ['9ddadb'],
    backgroundColor: ['c5d09f'],
    flip: true,
  },
};

for (const [side, looks] of Object.entries(PORTRAITS)) {
  const svg = createAvatar(openPeeps, {
    size: 372,
    face: ['smile'],
    accessoriesProbability: 0,
    facialHairProbability: 0,
    maskProbability: 0,
    ...looks,
  }).toString();
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(PROJECT_ROOT, 'app/assets', `welcome-${side}.png`));
}
