import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { InviteRow } from './InviteRow';
import { UserRow } from './UserRow';

/** A member who has given this code rightly, so that using it again is no guess. */
@Entity('invite_holders')
export class InviteHolderRow {
  @PrimaryColumn('text')
  @ForeignKey(() => InviteRow, { onDelete: 'CASCADE' })
  code!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  holderId!: string;
}
