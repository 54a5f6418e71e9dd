import path from 'node:path';

import { describeOutcome } from '../features/places/import/describeOutcome';
import { importGyms } from '../features/places/import/importGyms';
import { readGymFile } from '../features/places/import/readFile';
import { runCommand } from './command';

const DRY_RUN = '--dry-run';

const given = process.argv.slice(2);
const [file, ...extra] = given.filter((argument) => argument !== DRY_RUN);
if (!file || file.startsWith('-') || extra.length > 0) {
  console.error(
    'Usage: npm run gyms:import -- FILE [--dry-run]\nFILE is Overpass JSON, GeoJSON, CSV or TSV.'
  );
  process.exit(2);
}
// Without the "--", npm keeps the flag for itself and only sets this variable.
const dryRun =
  given.includes(DRY_RUN) || process.env.npm_config_dry_run === 'true';

await runCommand(async (db) => {
  // npm runs a script in the project's root, and names the caller's folder here.
  const records = await readGymFile(
    path.resolve(process.env.INIT_CWD ?? '', file)
  );
  const outcome = await importGyms(db, records, { dryRun });
  console.log(describeOutcome(outcome, { dryRun }));
});
