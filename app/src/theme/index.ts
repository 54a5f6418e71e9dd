export { corners, space, TOUCH_SIZE } from './metrics';
export { type ColorName, palette } from './palette';
export { MAX_TEXT_SCALE, TIGHT_TEXT_SCALE, typeScale } from './typeScale';
