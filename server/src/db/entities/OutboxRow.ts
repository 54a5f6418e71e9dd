import type { NoticeType } from '@repfellow/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import { UserRow } from './UserRow';

/** A notice for one member, written with the change that it tells of. */
@Entity('outbox')
@Index(['dueAt'], { where: 'sent_at IS NULL' })
@Index(['sessionId'], { where: 'session_id IS NOT NULL' })
export class OutboxRow {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @Column('text')
  type!: NoticeType;

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('uuid', { nullable: true })
  chatId!: string | null;

  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  @Column('timestamptz')
  dueAt!: Date;

  /** For a reminder, the start that it reminds of. */
  @Column('timestamptz')
  expiresAt!: Date;

  @Column('timestamptz', { nullable: true })
  sentAt!: Date | null;
}
