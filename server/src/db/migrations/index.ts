export {};
export { InitialSchema } from './1799359601070-InitialSchema';
