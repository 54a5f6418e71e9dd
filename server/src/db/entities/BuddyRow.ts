import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';

import { ChatRow } from './ChatRow';
import { UserRow } from './UserRow';

@Entity('buddies')
@Check('first_id < second_id')
export class BuddyRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  firstId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  secondId!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => ChatRow)
  chatId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
