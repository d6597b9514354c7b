import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table of rate-limiter-flexible, which inserts by position: keep the column order. */
@Entity('rate_limit')
export class RateLimit {
  @PrimaryColumn('varchar', { length: 255 }) key!: string;
  @Column('integer', { default: 0 }) points!: number;

  /** Unix time in milliseconds. */
  @Column('bigint', { nullable: true }) expire!: string | null;
}
