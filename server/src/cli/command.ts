import { isRefusal } from '@repfellow/contract';
import type { EntityManager } from 'typeorm';

import { connectDatabase } from '../db/dataSource';
import { databaseSettings, OperatorProblem, readSettings } from '../settings';

/** Runs an operator's command on DATABASE_URL. A failure prints its message and exits with 1. */
export async function runCommand(
  work: (db: EntityManager) => Promise<void>
): Promise<void> {
  try {
    const dataSource = await connectDatabase(
      readSettings(databaseSettings).DATABASE_URL
    );
    try {
      if (await dataSource.showMigrations()) {
        throw new OperatorProblem(
          'This database is not set up for this version yet. Start the server on it once, then run this again.'
        );
      }
      await work(dataSource.manager);
    } finally {
      await dataSource.destroy();
    }
  } catch (error) {
    console.error(
      error instanceof OperatorProblem || isRefusal(error)
        ? error.message
        : error
    );
    process.exitCode = 1;
  }
}
