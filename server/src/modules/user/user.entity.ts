import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import type { Locale } from '../../http/common.schemas.js';
import { Customer } from '../organisation/customer.entity.js';
import type { Role } from './user.schemas.js';

@Entity('app_user')
@Index('app_user_email_key', ['email'], { unique: true })
@Index('app_user_customer_index', ['customerId'])
@Check('app_user_customer_check', `(role = 'owner') = (customer_id IS NULL)`)
export class User {
  @PrimaryGeneratedColumn('uuid') id!: string;

  /** Trimmed and in lower case. */
  @Column('text') email!: string;
  @Column('text') displayName!: string;
  @Column('text') role!: Role;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => Customer, { name: 'app_user_customer_fkey' })
  customerId!: string | null;

  @Column('uuid', { array: true }) scopeSiteIds!: string[];
  @Column('uuid', { array: true }) scopeRoomIds!: string[];
  @Column('text') locale!: Locale;

  /** Null until an invited user sets a password. */
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('timestamptz', { nullable: true }) disabledAt!: Date | null;
}
