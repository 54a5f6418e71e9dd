import type { ModerationAction } from '@repfellow/contract';
import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import { ReportRow } from './ReportRow';
import { UserRow } from './UserRow';

/** The record of what was done about a member, by whom and when. */
@Entity('moderation_steps')
@Index(['memberId', 'id'])
@Index(['memberId'], { unique: true, where: 'in_force' })
@Index(['id'], { where: 'in_force' })
export class ModerationStepRow {
  @PrimaryGeneratedColumn('identity', { type: 'int' })
  id!: number;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  memberId!: string;

  /** Null where the number of open reports did it. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserRow)
  moderatorId!: string | null;

  @Column('text')
  action!: ModerationAction;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ReportRow)
  reportId!: string | null;

  /** This step is why the member is hidden or suspended now. */
  @Column('boolean', { default: false })
  inForce!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
