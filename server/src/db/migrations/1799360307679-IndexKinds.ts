import type { MigrationInterface, QueryRunner } from 'typeorm';

/** City, level, goals and styles in one key. TypeORM can't describe an index on an expression. */
export class IndexKinds implements MigrationInterface {
  name = 'IndexKinds1799360307679';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE INDEX users_kind_idx ON users
       (((metro_id::int8 << 32) | (level_rank::int << 28) | (goal_mask << 14) | style_mask))`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX users_kind_idx');
  }
}
