export const typeScale = {
  hero: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -1 },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

/** How far each grows with the phone's text size. As in the phone's own apps, large type grows least. */
export const MAX_TEXT_SCALE: Record<keyof typeof typeScale, number> = {
  hero: 1.3,
  title: 1.3,
  heading: 1.6,
  strong: 2,
  button: 1.6,
  body: 2,
  small: 2,
  caption: 2,
  badge: 1.4,
};

/** For text in a grid or a row of equal parts, where a word has nowhere to wrap. */
export const TIGHT_TEXT_SCALE = 1.4;
