// Writes the migration that brings the schema in line with the entities.
import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { connectDatabase } from '@repfellow/server/db/dataSource';
import { format, resolveConfig } from 'prettier';

import { PROJECT_ROOT } from '../src/server/environment';
import { createEmptyDatabase } from '../src/server/scratchDatabase';

const title = process.argv[2] ?? '';
if (!/^[A-Z][A-Za-z]+$/.test(title)) {
  console.error(
    'Name the change: npm run migration:generate -- AddGymOpeningHours'
  );
  process.exit(2);
}

type Statement = { query: string; parameters?: unknown };

function calls(statements: Statement[]): string {
  return statements
    .map(
      ({ query, parameters }) =>
        `await runner.query(\`${query}\`${parameters ? `, ${JSON.stringify(parameters)}` : ''});`
    )
    .join('\n');
}

async function pendingChanges(): Promise<{
  upQueries: Statement[];
  downQueries: Statement[];
}> {
  const database = await createEmptyDatabase();
  const dataSource = await connectDatabase(database.url);
  try {
    await dataSource.runMigrations();
    return await dataSource.driver.createSchemaBuilder().log();
  } finally {
    await dataSource.destroy();
    await database.drop();
  }
}

const { upQueries, downQueries } = await pendingChanges();
if (upQueries.length === 0) {
  console.log('The migrations already match the entities.');
} else {
  const stamp = Date.now();
  const folder = path.join(PROJECT_ROOT, 'server/src/db/migrations');
  const file = path.join(folder, `${stamp}-${title}.ts`);
  const source = `import type { MigrationInterface, QueryRunner } from 'typeorm';

    export class ${title} implements MigrationInterface {
      name = '${title}${stamp}';

      async up(runner: QueryRunner): Promise<void> { ${calls(upQueries)} }

      async down(runner: QueryRunner): Promise<void> { ${calls(downQueries.reverse())} }
    }`;
  writeFileSync(
    file,
    await format(source, { ...(await resolveConfig(file)), filepath: file })
  );
  appendFileSync(
    path.join(folder, 'index.ts'),
    `export { ${title} } from './${stamp}-${title}';\n`
  );
  console.log(`Wrote ${path.relative(PROJECT_ROOT, file)}`);
}
