export { buildWebApp as default } from '../../dev/src/driver/browser';
