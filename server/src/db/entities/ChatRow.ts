import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';

import { UserRow } from './UserRow';

/** One per pair, for good: it outlives their buddy link, and reopens with a new one. */
@Entity('chats')
@Check('first_id < second_id')
@Unique(['firstId', 'secondId'])
export class ChatRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  firstId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  secondId!: string;

  /** Set by a block, and cleared only when the two connect again. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @Column('int', { default: 0 })
  lastSeq!: number;

  @Column('timestamptz')
  lastMessageAt!: Date;
}
