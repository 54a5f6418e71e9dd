export { type ColorName, colors } from './colors';
export { radius, spacing, TOUCH_SIZE } from './metrics';
export { typography } from './typography';
