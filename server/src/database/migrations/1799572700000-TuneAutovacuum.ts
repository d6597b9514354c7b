import type { MigrationInterface, QueryRunner } from 'typeorm';

export class TuneAutovacuum1799572700000 implements MigrationInterface {
  name = 'TuneAutovacuum1799572700000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    // An index-only scan reads the table for each row that no vacuum has visited. By default that
    // is up to the newest fifth of a table, which holds the rows that are read most.
    await queryRunner.query(`
      ALTER TABLE reading
        SET (autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 100000);
      ALTER TABLE alert
        SET (autovacuum_vacuum_insert_scale_factor = 0.01, autovacuum_vacuum_scale_factor = 0.01)
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE reading
        RESET (autovacuum_vacuum_insert_scale_factor, autovacuum_vacuum_insert_threshold);
      ALTER TABLE alert RESET (autovacuum_vacuum_insert_scale_factor, autovacuum_vacuum_scale_factor)
    `);
  }
}
