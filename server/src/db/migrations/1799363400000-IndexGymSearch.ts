import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Lets a search skip most gyms of a crowded city. TypeORM can't describe an operator class. */
export class IndexGymSearch implements MigrationInterface {
  name = 'IndexGymSearch1799363400000';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    await runner.query(
      'CREATE INDEX gyms_search_idx ON gyms USING gin (lower(search_text) gin_trgm_ops)'
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX gyms_search_idx');
  }
}
