import type { RequestState } from '@repfellow/contract';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';

import { UserRow } from './UserRow';

@Entity('requests')
@Check('from_id <> to_id')
@Index(['pair'], { unique: true, where: "status = 'pending'" })
@Index(['fromId', 'toId'])
@Index(['fromId', 'askAgainAt'])
@Index(['fromId', 'countsUntil'])
@Index(['fromId', 'expiresAt'], { where: "status = 'pending'" })
@Index(['toId', 'expiresAt'], { where: "status = 'pending'" })
export class RequestRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  fromId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  toId!: string;

  /** See `pairKey`. */
  @Column('text')
  pair!: string;

  @Column('text')
  note!: string;

  /** A pending row past `expiresAt` reads as expired. */
  @Column('text')
  status!: RequestState;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('timestamptz', { nullable: true })
  respondedAt!: Date | null;

  /** The end of the sender's day as it was at sending, for the daily limit. */
  @Column('timestamptz')
  countsUntil!: Date;

  /** Until then the sender can't ask again, and doesn't meet the other in Discover. */
  @Column('timestamptz')
  askAgainAt!: Date;
}
