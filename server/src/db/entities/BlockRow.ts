import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';

import { UserRow } from './UserRow';

@Entity('blocks')
@Check('blocker_id <> blocked_id')
export class BlockRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  blockerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  blockedId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
