import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { LimitColumns } from './limitColumns.js';
import { Sensor } from './sensor.entity.js';

/** The limits from `validFrom` until the next row. The first row also covers earlier readings. */
@Entity('sensor_limit')
export class SensorLimit extends LimitColumns {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Sensor, { name: 'sensor_limit_sensor_fkey' })
  sensorId!: string;

  @PrimaryColumn('timestamptz') validFrom!: Date;
  @Column('integer') offlineAfterMin!: number;
}

/** The settings of a sensor that have a history. */
export type Limits = Omit<SensorLimit, 'sensorId' | 'validFrom'>;

export function pickLimits(source: Limits): Limits {
  const { tempMin, tempMax, humMin, humMax, cautionMargin, offlineAfterMin } = source;
  return { tempMin, tempMax, humMin, humMax, cautionMargin, offlineAfterMin };
}
