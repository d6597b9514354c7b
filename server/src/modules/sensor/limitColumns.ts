import { Column } from 'typeorm';

/** In °C and percentage points, rounded to hundredths. */
export abstract class LimitColumns {
  @Column('double precision') tempMin!: number;
  @Column('double precision') tempMax!: number;
  @Column('double precision', { nullable: true }) humMin!: number | null;
  @Column('double precision', { nullable: true }) humMax!: number | null;
  @Column('double precision') cautionMargin!: number;
}
