import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

@Entity('invites')
export class InviteRow {
  @PrimaryColumn('text')
  code!: string;

  @Column('uuid', { unique: true })
  @ForeignKey(() => UserRow)
  ownerId!: string;
}
