import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Places implements MigrationInterface {
  name = 'Places1799360192655';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`DROP INDEX "public"."gyms_city_id_idx"`);
    await runner.query(
      `CREATE TABLE "city_file" ("checksum" text NOT NULL, CONSTRAINT "city_file_pkey" PRIMARY KEY ("checksum"))`
    );
    await runner.query(`ALTER TABLE "gyms" ADD "key" text NOT NULL`);
    await runner.query(`ALTER TABLE "gyms" ADD "search_text" text NOT NULL`);
    await runner.query(
      `ALTER TABLE "gyms" ADD "imported" boolean NOT NULL DEFAULT false`
    );
    await runner.query(
      `ALTER TABLE "gyms" ADD "member_count" integer NOT NULL DEFAULT '0'`
    );
    await runner.query(
      `ALTER TABLE "gyms" ADD CONSTRAINT "gyms_pin_check" CHECK ((lat IS NULL) = (lng IS NULL))`
    );
    await runner.query(
      `ALTER TABLE "gyms" ADD CONSTRAINT "gyms_city_id_key_key" UNIQUE ("city_id", "key")`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "gyms" DROP CONSTRAINT "gyms_city_id_key_key"`
    );
    await runner.query(`ALTER TABLE "gyms" DROP CONSTRAINT "gyms_pin_check"`);
    await runner.query(`ALTER TABLE "gyms" DROP COLUMN "member_count"`);
    await runner.query(`ALTER TABLE "gyms" DROP COLUMN "imported"`);
    await runner.query(`ALTER TABLE "gyms" DROP COLUMN "search_text"`);
    await runner.query(`ALTER TABLE "gyms" DROP COLUMN "key"`);
    await runner.query(`DROP TABLE "city_file"`);
    await runner.query(
      `CREATE INDEX "gyms_city_id_idx" ON "gyms" USING btree ("city_id") `
    );
  }
}
