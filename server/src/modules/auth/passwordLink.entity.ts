import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../user/user.entity.js';

export type PasswordLinkPurpose = 'reset' | 'invitation';

/** An e-mailed link that sets a password. Setting one deletes all links of the user. */
@Entity('password_link')
@Index('password_link_user_index', ['userId'])
export class PasswordLink {
  @PrimaryColumn('text') tokenHash!: string;

  @Column('uuid')
  @ForeignKey(() => User, { name: 'password_link_user_fkey' })
  userId!: string;

  @Column('text') purpose!: PasswordLinkPurpose;
  @Column('timestamptz') expiresAt!: Date;
}
