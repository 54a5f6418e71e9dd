import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { ChatRow } from './ChatRow';
import { UserRow } from './UserRow';

/** The member has read every message of the chat up to `seq`. */
@Entity('read_marks')
export class ReadMarkRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ChatRow)
  chatId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @Column('int')
  seq!: number;

  @Column('timestamptz')
  readAt!: Date;
}
