import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Alert } from '../alert/alert.entity.js';

/** Exists once an alert's e-mails to the managers are queued. The key makes that happen once. */
@Entity('escalation')
export class Escalation {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Alert, { name: 'escalation_alert_fkey' })
  alertId!: string;

  /** When the mail server accepted the first of the e-mails. */
  @Column('timestamptz', { nullable: true }) emailedAt!: Date | null;
}
