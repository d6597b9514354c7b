import { Check, Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Customer } from '../organisation/customer.entity.js';

@Entity('subscription')
@Unique('subscription_id_customer_key', ['id', 'customerId'])
@Check('subscription_period_check', 'start_date <= end_date')
export class Subscription {
  @PrimaryGeneratedColumn('uuid') id!: string;

  @Column('uuid')
  @ForeignKey(() => Customer, { name: 'subscription_customer_fkey' })
  customerId!: string;

  @Column('text') plan!: string;
  @Column('date') startDate!: string;
  @Column('date') endDate!: string;
}
