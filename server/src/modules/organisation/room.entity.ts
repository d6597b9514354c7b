import { Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import type { RoomType } from './organisation.schemas.js';
import { Site } from './site.entity.js';

@Entity('room')
@Unique('room_id_customer_key', ['id', 'customerId'])
@ForeignKey(() => Site, ['siteId', 'customerId'], ['id', 'customerId'], { name: 'room_site_fkey' })
export class Room {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') customerId!: string;
  @Column('uuid') siteId!: string;
  @Column('text') name!: string;
  @Column('text') type!: RoomType;
}
