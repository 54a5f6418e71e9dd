export { type ColorName, colors } from './colors';
export { radius, spacing, TOUCH_SIZE } from './metrics';
export { MAX_TEXT_SCALE, TIGHT_TEXT_SCALE, typography } from './typography';
