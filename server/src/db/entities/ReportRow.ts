import type {
  KeptMessage,
  ReportReason,
  ReportState,
} from '@repfellow/contract';
import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
} from 'typeorm';

import { UserRow } from './UserRow';

@Entity('reports')
@Check('reporter_id <> target_id')
@Index(['targetId', 'reporterId'])
@Index(['createdAt', 'id'], { where: "status = 'open'" })
export class ReportRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  reporterId!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  targetId!: string;

  @Column('text')
  reason!: ReportReason;

  @Column('text')
  text!: string;

  /** The pair's last messages at the time of the report, oldest first. */
  @Column('jsonb')
  messages!: KeptMessage[];

  @Column('text')
  status!: ReportState;

  @Column('timestamptz')
  createdAt!: Date;
}
