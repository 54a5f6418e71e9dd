import type { PointReason } from '@repfellow/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';

import { SessionRow } from './SessionRow';
import { UserRow } from './UserRow';

@Entity('point_events')
@Unique(['userId', 'reason', 'occasion'])
@Index(['userId', 'id'])
export class PointEventRow {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @Column('text')
  reason!: PointReason;

  /** What the award may be given only once for, such as a session or a week. */
  @Column('text')
  occasion!: string;

  @Column('int')
  points!: number;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => SessionRow)
  sessionId!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
