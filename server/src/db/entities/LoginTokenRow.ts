import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

@Entity('login_tokens')
export class LoginTokenRow {
  /** SHA-256 of the token, in hex. */
  @PrimaryColumn('text')
  hash!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  userId!: string;

  @Column('timestamptz')
  lastUsedAt!: Date;
}
