export const palette = {
  background: '#100e0d',
  wash: '#4a2010',
  card: '#1e1a18',
  raised: '#2b2522',
  line: '#3d3531',
  text: '#faf6f3',
  muted: '#b3a79f',
  accent: '#ff8347',
  onAccent: '#1d0d04',
  tint: '#3d2114',
  onTint: '#ffb48f',
  good: '#b4e05a',
  goodTint: '#252e14',
  waiting: '#f5c451',
  waitingTint: '#382d12',
  error: '#ff8a85',
  errorTint: '#3a1c1a',
  scrim: 'rgba(0, 0, 0, 0.65)',
  glass: 'rgba(30, 26, 24, 0.88)',
} as const;

export type ColorName = keyof typeof palette;
