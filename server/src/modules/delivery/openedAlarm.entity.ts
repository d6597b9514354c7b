import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Alert } from '../alert/alert.entity.js';

/** When an alert was last opened on a phone. It stops the repeats of rings that began before. */
@Entity('opened_alarm')
export class OpenedAlarm {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Alert, { name: 'opened_alarm_alert_fkey' })
  alertId!: string;

  @PrimaryColumn('text') deviceToken!: string;
  @Column('timestamptz') openedAt!: Date;
}
