import { Column, Entity, PrimaryColumn } from 'typeorm';

/**
 * The migration adds temperature and humidity to the primary key as INCLUDE columns, so history
 * reads only the index. There is no foreign key: its check would run for each inserted row, and
 * sensors are never deleted.
 */
@Entity('reading')
export class Reading {
  @PrimaryColumn('uuid', { primaryKeyConstraintName: 'reading_pkey' }) sensorId!: string;
  @PrimaryColumn('timestamptz', { primaryKeyConstraintName: 'reading_pkey' }) at!: Date;

  /** In °C, rounded to hundredths. */
  @Column('double precision') temperature!: number;
  @Column('double precision', { nullable: true }) humidity!: number | null;
  @Column('smallint', { nullable: true }) battery!: number | null;
  @Column('smallint', { nullable: true }) signal!: number | null;
}
