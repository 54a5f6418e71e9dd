import type {
  ReminderOffset,
  SessionAnswer,
  SessionState,
} from '@repfellow/contract';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';

import { ChatRow } from './ChatRow';
import { GymRow } from './GymRow';
import { UserRow } from './UserRow';

/** A workout that two buddies planned. Each week of a series is one row. */
@Entity('sessions')
@Check('duration_min BETWEEN 15 AND 240')
@Check('proposer_id <> invitee_id')
@Check('(move_start_at IS NULL) = (move_invitee_id IS NULL)')
@Index(['proposerId', 'status', 'startAt'])
@Index(['inviteeId', 'status', 'startAt'])
@Index(['chatId', 'slot', 'startAt'], {
  where: `status IN ('confirmed', 'completed')`,
})
@Index(['seriesId'], { where: 'series_id IS NOT NULL' })
@Index(['moveInviteeId', 'moveStartAt'], {
  where: 'move_invitee_id IS NOT NULL',
})
@Index(['doneDeadline'], {
  where: `status = 'confirmed' AND done_deadline IS NOT NULL`,
})
export class SessionRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ChatRow)
  chatId!: string;

  /** Whose phone made the id. Another time swaps proposer and invitee, not this. */
  @Column('uuid')
  authorId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  proposerId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  inviteeId!: string;

  @Column('timestamptz')
  startAt!: Date;

  /** The start's position in ALL_SLOTS, by which a pair's usual times are found. */
  @Column('smallint')
  slot!: number;

  @Column('smallint')
  durationMin!: number;

  @Column('text')
  timeZone!: string;

  /** The city whose zone that is. */
  @Column('text')
  placeName!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GymRow)
  gymId!: string | null;

  @Column('text')
  workoutType!: string;

  @Column('text')
  notes!: string;

  @Column('text')
  status!: SessionState;

  @Column('int', { default: 1 })
  revision!: number;

  @Column('int', { default: 1 })
  version!: number;

  @Column('jsonb', { default: [] })
  answers!: SessionAnswer[];

  /** Another time for a confirmed session, and who has to answer it. */
  @Column('timestamptz', { nullable: true })
  moveStartAt!: Date | null;

  @Column('uuid', { nullable: true })
  moveInviteeId!: string | null;

  /** The id of its first week. */
  @Column('uuid', { nullable: true })
  seriesId!: string | null;

  @Column('jsonb', { nullable: true })
  series!: { week: number; weeks: number; nextId?: string } | null;

  @Column('uuid', { array: true })
  doneBy!: string[];

  @Column('timestamptz', { nullable: true })
  doneDeadline!: Date | null;

  @Column('jsonb')
  reminderMin!: Record<string, ReminderOffset>;
}
