import { REMOTE_KM } from '../cities/atlas';
import { countryNameOf } from '../present';
import { countEach } from './countEach';
import type { ImportOutcome } from './importGyms';
import type { Skipped, SkipReason } from './sift';

const HEADINGS: Record<SkipReason, string> = {
  twin: 'Merged with a twin',
  unnamed: 'Skipped, no name',
  outdoors: 'Skipped, outdoors',
  notGym: 'Skipped, not a gym',
  remote: `Skipped, no town within ${REMOTE_KM} km`,
  bad: 'Skipped, bad row',
};

const TALLIED = 10;

/** "London 612, Watford 9", the most first. */
function tally(names: string[]): string {
  const counts = countEach(names);
  const first = [...counts].sort(([, a], [, b]) => b - a).slice(0, TALLIED);
  const more =
    counts.size > TALLIED ? ` and ${counts.size - TALLIED} more` : '';
  return first.map((entry) => entry.join(' ')).join(', ') + more;
}

function lineOf({ record: { place, fields }, detail }: Skipped): string {
  const name = fields.name && ` "${fields.name.slice(0, 60)}"`;
  return `  ${place}${name}${detail ? `: ${detail}` : ''}`;
}

/** Each record that was left out, then the totals. */
export function describeOutcome(
  outcome: ImportOutcome,
  { dryRun = false } = {}
): string {
  const { records, added, pinned, alreadyStored, skipped } = outcome;
  const groups = Object.entries(HEADINGS)
    .map(([reason, heading]) => ({
      heading,
      members: skipped.filter((skip) => skip.reason === reason),
    }))
    .filter(({ members }) => members.length > 0);

  const totals = [
    `Records: ${records}`,
    `${dryRun ? 'Would add' : 'Added'}: ${added.length}`,
    added.length > 0 &&
      `  by country: ${tally(added.map(({ city }) => countryNameOf(city.country)))}`,
    added.length > 0 &&
      `  by city: ${tally(added.map(({ city }) => `${city.name} (${city.country})`))}`,
    `Already stored: ${alreadyStored + pinned.length}`,
    pinned.length > 0 && `  gaining a pin: ${pinned.length}`,
    ...groups.map(({ heading, members }) => `${heading}: ${members.length}`),
    dryRun && 'This was a dry run. Nothing was changed.',
  ];
  return [
    ...groups.map(({ heading, members }) => [heading, ...members.map(lineOf)]),
    totals.filter(Boolean),
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
