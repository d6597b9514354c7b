import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Room } from '../organisation/room.entity.js';
import { Subscription } from '../subscription/subscription.entity.js';
import { LimitColumns } from './limitColumns.js';

/**
 * Holds the current limits; SensorLimit holds their history. The foreign keys include customerId,
 * so that the room and the subscription always belong to the sensor's customer.
 */
@Entity('sensor')
@ForeignKey(() => Room, ['roomId', 'customerId'], ['id', 'customerId'], {
  name: 'sensor_room_fkey',
})
@ForeignKey(() => Subscription, ['subscriptionId', 'customerId'], ['id', 'customerId'], {
  name: 'sensor_subscription_fkey',
})
@Index('sensor_imei_in_service_key', ['imei'], { unique: true, where: 'retired_at IS NULL' })
@Index('sensor_device_key_hash_key', ['deviceKeyHash'], { unique: true })
@Index('sensor_room_index', ['roomId'])
@Index('sensor_subscription_index', ['subscriptionId'])
@Check('sensor_imei_check', `imei ~ '^[0-9]{15}$'`)
@Check('sensor_limits_check', 'temp_min < temp_max AND hum_min < hum_max')
export class Sensor extends LimitColumns {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') customerId!: string;
  @Column('uuid') roomId!: string;
  @Column('uuid') subscriptionId!: string;
  @Column('text') name!: string;
  @Column('text') imei!: string;
  @Column('text') model!: string;
  @Column('text') deviceKeyHash!: string;
  @Column('integer') offlineAfterMin!: number;
  @Column('integer') alarmDelayMin!: number;
  @Column('timestamptz', { nullable: true }) retiredAt!: Date | null;
}
