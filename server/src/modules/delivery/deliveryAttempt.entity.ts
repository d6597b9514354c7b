import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import type { PushResult } from '../push/pushSender.js';
import type { DeliveryJob, QueueName } from './jobs.js';

/** Why a job that was due sent nothing. */
export type SkipReason =
  'not_recipient' | 'muted' | 'opened' | 'acknowledged' | 'ended' | 'superseded';

export type AttemptStatus = PushResult['status'] | SkipReason;

/** The log of pushes and e-mails. It has no foreign keys, so that writing it locks no alert. */
@Entity('delivery_attempt')
@Index('delivery_attempt_alert_index', ['alertId'])
@Index('delivery_attempt_at_index', ['at'])
export class DeliveryAttempt {
  @PrimaryGeneratedColumn('increment', { type: 'bigint' }) id!: string;
  @Column('timestamptz') at!: Date;
  @Column('text') queueName!: QueueName;
  @Column('text') reason!: DeliveryJob['reason'];
  @Column('uuid', { nullable: true }) alertId!: string | null;
  @Column('uuid') userId!: string;
  @Column('text', { nullable: true }) deviceToken!: string | null;
  @Column('smallint', { nullable: true }) repeatIndex!: number | null;
  @Column('integer') attemptNumber!: number;
  @Column('text') status!: AttemptStatus;
  @Column('text', { nullable: true }) detail!: string | null;
}
