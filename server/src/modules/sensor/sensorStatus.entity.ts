import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Sensor } from './sensor.entity.js';
import type { ReadingState } from './sensor.schemas.js';

/** One row a sensor, with its newest reading. Whoever changes a sensor's alerts locks this row. */
@Entity('sensor_status')
export class SensorStatus {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Sensor, { name: 'sensor_status_sensor_fkey' })
  sensorId!: string;

  @Column('double precision', { nullable: true }) temperature!: number | null;
  @Column('double precision', { nullable: true }) humidity!: number | null;
  @Column('smallint', { nullable: true }) battery!: number | null;
  @Column('smallint', { nullable: true }) signal!: number | null;
  @Column('timestamptz', { nullable: true }) lastReadingAt!: Date | null;

  /** The state of the newest reading under the current limits, whatever its age. */
  @Column('text', { nullable: true }) readingState!: ReadingState | null;

  /** The first authenticated request. The offline deadline counts from it until a reading exists. */
  @Column('timestamptz', { nullable: true }) firstSeenAt!: Date | null;

  /** The newest reading with a humidity, and the first of the readings without one after it. */
  @Column('timestamptz', { nullable: true }) lastHumidityAt!: Date | null;
  @Column('timestamptz', { nullable: true }) humidityMissingSince!: Date | null;

  /** Null while the sensor has its first limits. Only an older reading needs the limit history. */
  @Column('timestamptz', { nullable: true }) limitsChangedAt!: Date | null;

  /** The server's time of the last alarm for an excursion that was already over. */
  @Column('timestamptz', { nullable: true }) pastAlarmAt!: Date | null;
}
