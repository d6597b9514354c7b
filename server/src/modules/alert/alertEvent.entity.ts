import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Alert } from './alert.entity.js';
import type { AlertEventType } from './alert.schemas.js';

/** A step in an alert's history that the columns of Alert do not record. Append-only. */
@Entity('alert_event')
@Index('alert_event_alert_index', ['alertId'])
export class AlertEvent {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' }) id!: string;

  @Column('uuid')
  @ForeignKey(() => Alert, { name: 'alert_event_alert_fkey' })
  alertId!: string;

  @Column('text') type!: AlertEventType;
  @Column('timestamptz') at!: Date;
}
