import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Sensor } from '../sensor/sensor.entity.js';

/** A reading, or one field of a reading, that ingest did not accept. */
@Entity('rejected_reading')
@Index('rejected_reading_sensor_index', ['sensorId', 'receivedAt'])
export class RejectedReading {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' }) id!: string;

  @Column('uuid')
  @ForeignKey(() => Sensor, { name: 'rejected_reading_sensor_fkey' })
  sensorId!: string;

  @Column('timestamptz') receivedAt!: Date;
  @Column('text') reason!: string;

  /** The reading's JSON. It is text because jsonb refuses an escaped NUL. */
  @Column('text') payload!: string;
}
