import { MigrationInterface, QueryRunner } from 'typeorm';

export class AddOfflineAfterHistory1799572000000 implements MigrationInterface {
  name = 'AddOfflineAfterHistory1799572000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      ALTER TABLE sensor_limit ADD offline_after_min integer;
      UPDATE sensor_limit SET offline_after_min = sensor.offline_after_min
      FROM sensor WHERE sensor.id = sensor_limit.sensor_id;
      ALTER TABLE sensor_limit ALTER offline_after_min SET NOT NULL
    `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE sensor_limit DROP offline_after_min');
  }
}
