import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

/** Apart from `users`, so that no query for a profile carries a hash. */
@Entity('passwords')
export class PasswordRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @Column('text')
  hash!: string;
}
