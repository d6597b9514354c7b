import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { LimitColumns } from './limitColumns.js';
import { Sensor } from './sensor.entity.js';

/** The limits from `validFrom` until the next row. The first row also covers earlier readings. */
@Entity('sensor_limit')
export class SensorLimit extends LimitColumns {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Sensor, { name: 'sensor_limit_sensor_fkey' })
  sensorId!: string;

  @PrimaryColumn('timestamptz') validFrom!: Date;
}
