/** This module sits one folder below `server/`, as the production bundles do, so the path holds in both. */
export function dataFile(name: string): URL {
  return new URL(`../data/${name}`, import.meta.url);
}
