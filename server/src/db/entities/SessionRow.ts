import type { ReminderOffset, SessionState } from '@repfellow/contract';
import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { ChatRow } from './ChatRow';
import { GymRow } from './GymRow';
import { UserRow } from './UserRow';

/** A workout that two buddies planned. */
@Entity('sessions')
@Check('duration_min BETWEEN 15 AND 240')
export class SessionRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ChatRow)
  chatId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  proposerId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  inviteeId!: string;

  @Column('timestamptz')
  startAt!: Date;

  @Column('smallint')
  durationMin!: number;

  @Column('text')
  timeZone!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GymRow)
  gymId!: string | null;

  @Column('text')
  workoutType!: string;

  @Column('text')
  notes!: string;

  @Column('text')
  status!: SessionState;

  @Column('uuid', { array: true })
  doneBy!: string[];

  @Column('jsonb')
  reminderMin!: Record<string, ReminderOffset>;
}
