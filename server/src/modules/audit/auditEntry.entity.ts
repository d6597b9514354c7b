import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

export const AUDIT_SUBJECT_TYPES = [
  'customer',
  'site',
  'room',
  'subscription',
  'sensor',
  'user',
] as const;
export type AuditSubjectType = (typeof AUDIT_SUBJECT_TYPES)[number];

/** Append-only: a trigger rejects UPDATE, DELETE and TRUNCATE. */
@Entity('audit_entry')
@Index('audit_entry_subject_index', ['subjectId'])
export class AuditEntry {
  @PrimaryGeneratedColumn('identity', { type: 'integer', generatedIdentity: 'ALWAYS' }) id!: number;
  @Column('timestamptz') at!: Date;
  @Column('text') actor!: string;
  @Column('text') subjectType!: AuditSubjectType;
  @Column('uuid') subjectId!: string;
  @Column('text') action!: string;

  /** The changed fields. Null for a new record. */
  @Column('jsonb', { nullable: true }) oldValues!: object | null;
  @Column('jsonb') newValues!: object;
}
