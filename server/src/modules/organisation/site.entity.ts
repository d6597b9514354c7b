import { Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Customer } from './customer.entity.js';

@Entity('site')
@Unique('site_id_customer_key', ['id', 'customerId'])
export class Site {
  @PrimaryGeneratedColumn('uuid') id!: string;

  @Column('uuid')
  @ForeignKey(() => Customer, { name: 'site_customer_fkey' })
  customerId!: string;

  @Column('text') name!: string;
  @Column('text') branchCode!: string;
}
