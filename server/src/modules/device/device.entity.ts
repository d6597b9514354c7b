import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { Locale } from '../../http/common.schemas.js';
import { User } from '../user/user.entity.js';
import type { ApnsEnvironment, DevicePlatform } from './device.schemas.js';

/** A phone that receives pushes. A token belongs to the user who registered it last. */
@Entity('device')
@Index('device_user_index', ['userId'])
export class Device {
  @PrimaryColumn('text') token!: string;

  @Column('uuid')
  @ForeignKey(() => User, { name: 'device_user_fkey' })
  userId!: string;

  @Column('text') platform!: DevicePlatform;
  @Column('text') locale!: Locale;
  @Column('text') timeZone!: string;
  @Column('boolean') allowsCriticalAlerts!: boolean;
  @Column('text') apnsEnvironment!: ApnsEnvironment;
  @Column('timestamptz') registeredAt!: Date;

  /** When the last requested test alarm is or was due. */
  @Column('timestamptz', { nullable: true }) testAlarmAt!: Date | null;
}
