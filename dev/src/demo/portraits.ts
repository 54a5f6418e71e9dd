// Open Peeps by Pablo Stanley (CC0).
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import type { Gender } from '@repfellow/contract';
import sharp, { type Sharp } from 'sharp';

import { cycle } from './cast';

const HAIR: Record<Gender, openPeeps.Options['head']> = {
  woman: [
    'bangs',
    'bun',
    'bun2',
    'buns',
    'long',
    'longBangs',
    'medium2',
    'mediumBangs',
    'mediumStraight',
    'hijab',
  ],
  man: [
    'afro',
    'flatTop',
    'short1',
    'short2',
    'short3',
    'short4',
    'short5',
    'pomp',
    'shaved2',
    'twists',
    'dreads2',
  ],
  non_binary: ['mohawk', 'shaved1', 'medium1', 'hatBeanie'],
};
const BACKDROPS = [
  '#e8b992',
  '#a9c3cf',
  '#c5d1a0',
  '#b9b1d9',
  '#e0aaa6',
  '#a3ccb8',
  '#e6d193',
];

const toJpeg = async (image: Sharp): Promise<Blob> =>
  new Blob([await image.jpeg({ quality: 88 }).toBuffer()]);

export function drawPortrait(
  name: string,
  gender: Gender,
  position: number
): Promise<Blob> {
  const background = cycle(BACKDROPS, position);
  const svg = createAvatar(openPeeps, {
    seed: name,
    size: 720,
    head: HAIR[gender],
    face: ['smile', 'calm'],
    facialHairProbability: gender === 'man' ? 30 : 0,
    accessories: ['glasses', 'glasses2', 'glasses4'],
    maskProbability: 0,
  }).toString();
  return toJpeg(
    sharp(Buffer.from(svg))
      .flatten({ background })
      .extend({ top: 60, left: 160, right: 160, background })
  );
}

/** A loaded bar in a squat rack. */
export function drawGymPhoto(position: number): Promise<Blob> {
  const side = `<rect x="300" y="110" width="26" height="540"/><rect x="260" y="636" width="106" height="20" rx="8"/>
    <rect x="215" y="200" width="44" height="220" rx="14"/><rect x="170" y="235" width="36" height="150" rx="12" fill="#ff8347"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1040" height="780" fill="#1e1a18">
    <rect width="1040" height="780" fill="${cycle(BACKDROPS, position + 3)}"/><rect y="640" width="1040" height="140" fill="#6b5d55"/>
    <rect x="300" y="110" width="440" height="22"/><rect x="130" y="300" width="780" height="20" rx="10"/>
    ${side}<g transform="translate(1040) scale(-1 1)">${side}</g></svg>`;
  return toJpeg(sharp(Buffer.from(svg)));
}
