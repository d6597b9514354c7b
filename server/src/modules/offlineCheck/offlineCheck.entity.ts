import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

export const OFFLINE_CHECK_ID = 1;

/** The heartbeat of the offline check: a single row that all servers share. */
@Entity('offline_check')
@Check('offline_check_id_check', `id = ${OFFLINE_CHECK_ID}`)
export class OfflineCheck {
  @PrimaryColumn('integer') id!: number;
  @Column('timestamptz') lastRunAt!: Date;

  /** The longest recent interval without a run, and the time of the run that ended it. */
  @Column('double precision') outageMs!: number;
  @Column('timestamptz') outageEndedAt!: Date;
}
