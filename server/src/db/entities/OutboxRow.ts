import type { NoticeType } from '@repfellow/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import { UserRow } from './UserRow';

/** A notice for one member, written with the change that it tells of and deleted once sent. */
@Entity('outbox')
@Index(['dueAt'])
@Index(['sessionId'], { where: 'session_id IS NOT NULL' })
export class OutboxRow {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  /** The collapse id, which a notice shares with its retries. */
  @Column('uuid')
  noticeId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  userId!: string;

  @Column('uuid', { nullable: true })
  @Index()
  fromId!: string | null;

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

  /** While a server sends it. This goes by PostgreSQL's clock, the one that all servers share. */
  @Column('timestamptz', { nullable: true })
  leasedUntil!: Date | null;

  /** Makes the row a retry, for this one phone. */
  @Column('text', { nullable: true })
  deviceToken!: string | null;

  @Column('smallint', { default: 0 })
  failures!: number;
}
