import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Sensor } from '../sensor/sensor.entity.js';
import type { Direction } from '../sensor/sensor.schemas.js';
import { User } from '../user/user.entity.js';
import type { AlertEndReason, AlertMetric, AlertSeverity, AlertStatus } from './alert.schemas.js';

@Entity('alert')
@Index('alert_ongoing_key', ['sensorId', 'metric', 'severity'], {
  unique: true,
  where: 'ended_at IS NULL',
})
@Index('alert_sensor_index', ['sensorId', 'startedAt'])
// Holds each column that the alert list filters by, so that any page is read from the index alone.
@Index('alert_list_index', ['startedAt', 'id', 'sensorId', 'status', 'severity', 'endedAt'])
// Equal keys share one entry, so this index is a small fraction of the table to count.
@Index('alert_count_index', ['sensorId', 'status', 'severity'])
@Index('alert_unresolved_index', ['sensorId'], { where: `status <> 'resolved'` })
export class Alert {
  @PrimaryGeneratedColumn('uuid') id!: string;

  @Column('uuid')
  @ForeignKey(() => Sensor, { name: 'alert_sensor_fkey' })
  sensorId!: string;

  @Column('text') severity!: AlertSeverity;
  @Column('text') metric!: AlertMetric;
  @Column('text') status!: AlertStatus;
  @Column('text', { nullable: true }) direction!: Direction | null;
  @Column('double precision', { nullable: true }) value!: number | null;
  @Column('double precision', { nullable: true }) peakValue!: number | null;
  @Column('double precision', { nullable: true }) threshold!: number | null;

  /** For an offline alert, the time of the last reading before it. */
  @Column('timestamptz', { nullable: true }) lastReadingAt!: Date | null;

  /** `startedAt` and `endedAt` are the sensor's times. */
  @Column('timestamptz') startedAt!: Date;
  @Column('timestamptz', { nullable: true }) endedAt!: Date | null;
  @Column('text', { nullable: true }) endReason!: AlertEndReason | null;

  /** The newest reading that broke the rule. */
  @Column('timestamptz') lastBreachAt!: Date;

  /** The first reading of the current 10 min that would end the alert, and that would resolve it. */
  @Column('timestamptz', { nullable: true }) recoveringSince!: Date | null;
  @Column('timestamptz', { nullable: true }) normalSince!: Date | null;

  /** The server's time when it recorded the alert. */
  @Column('timestamptz') raisedAt!: Date;

  /** The server's time when it queued the first push. Null while the push is delayed. */
  @Column('timestamptz', { nullable: true }) notifiedAt!: Date | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { name: 'alert_acknowledged_by_fkey' })
  acknowledgedBy!: string | null;

  @Column('timestamptz', { nullable: true }) acknowledgedAt!: Date | null;

  /** Null when the alert resolved by itself. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => User, { name: 'alert_resolved_by_fkey' })
  resolvedBy!: string | null;

  @Column('timestamptz', { nullable: true }) resolvedAt!: Date | null;
}
