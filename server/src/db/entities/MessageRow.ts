import type { MessageType } from '@repfellow/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';

import { ChatRow } from './ChatRow';
import { SessionRow } from './SessionRow';
import { UserRow } from './UserRow';

@Entity('messages')
@Unique(['chatId', 'seq'])
@Index(['chatId', 'senderId', 'seq'])
export class MessageRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ChatRow)
  chatId!: string;

  @Column('int')
  seq!: number;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  senderId!: string;

  @Column('text')
  type!: MessageType;

  @Column('text')
  text!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => SessionRow)
  sessionId!: string | null;

  @Column('timestamptz')
  sentAt!: Date;
}
