import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../user/user.entity.js';

/** One sign-in on one phone, with the hashes of its two newest refresh tokens. */
@Entity('session')
@Index('session_user_index', ['userId'])
export class Session {
  @PrimaryColumn('uuid') id!: string;

  @Column('uuid')
  @ForeignKey(() => User, { name: 'session_user_fkey' })
  userId!: string;

  @Column('text') tokenHash!: string;

  /** Stays valid until the current token is used, because the reply may have been lost. */
  @Column('text', { nullable: true }) previousTokenHash!: string | null;
  @Column('timestamptz') expiresAt!: Date;
}
