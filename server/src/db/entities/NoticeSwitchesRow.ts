import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

/** A member with no row has every switch on. */
@Entity('notice_switches')
export class NoticeSwitchesRow {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserRow)
  userId!: string;

  @Column('boolean', { default: true })
  buddies!: boolean;

  @Column('boolean', { default: true })
  messages!: boolean;

  @Column('boolean', { default: true })
  reminders!: boolean;
}
