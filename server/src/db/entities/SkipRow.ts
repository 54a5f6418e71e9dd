import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

@Entity('skips')
export class SkipRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  skippedId!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
