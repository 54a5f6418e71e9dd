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
@Index(['blockerId', 'createdAt', 'blockedId'])
export class BlockRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  blockerId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  blockedId!: string;

  /** The name as the blocker last saw it, so that their list tells them nothing new. */
  @Column('text', { nullable: true })
  blockedName!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
