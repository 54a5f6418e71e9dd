import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Keeps `gyms.member_count` right, whatever writes `users`. */
export class CountGymMembers implements MigrationInterface {
  name = 'CountGymMembers1799360192940';

  async up(runner: QueryRunner): Promise<void> {
    // Locking in id order lets two members swap gyms at the same moment.
    await runner.query(`
      CREATE FUNCTION count_gym_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM FROM gyms WHERE id IN (OLD.gym_id, NEW.gym_id) ORDER BY id FOR NO KEY UPDATE;
        UPDATE gyms SET member_count = member_count - 1 WHERE id = OLD.gym_id;
        UPDATE gyms SET member_count = member_count + 1 WHERE id = NEW.gym_id;
        RETURN NULL;
      END $$;

      CREATE TRIGGER count_gym_change AFTER UPDATE OF gym_id ON users FOR EACH ROW
      WHEN (OLD.gym_id IS DISTINCT FROM NEW.gym_id) EXECUTE FUNCTION count_gym_change();

      CREATE TRIGGER count_gym_leaver AFTER DELETE ON users FOR EACH ROW
      WHEN (OLD.gym_id IS NOT NULL) EXECUTE FUNCTION count_gym_change()`);

    // Once for a whole statement, so that a bulk insert writes each gym once.
    await runner.query(`
      CREATE FUNCTION count_gym_joiners() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE gyms SET member_count = member_count + joiners.count
        FROM (SELECT gym_id, count(*) FROM added GROUP BY gym_id) joiners
        WHERE gyms.id = joiners.gym_id;
        RETURN NULL;
      END $$;

      CREATE TRIGGER count_gym_joiners AFTER INSERT ON users REFERENCING NEW TABLE AS added
      FOR EACH STATEMENT EXECUTE FUNCTION count_gym_joiners()`);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP FUNCTION count_gym_change, count_gym_joiners CASCADE'
    );
  }
}
