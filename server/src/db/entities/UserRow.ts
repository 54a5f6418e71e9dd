import type { AccountState, Audience, Gender, Role } from '@repfellow/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { CityRow } from './CityRow';
import { GymRow } from './GymRow';

/** An account with its profile, in one row so that Discover ranks without a join. */
@Entity('users')
@Index('users_kind_idx', { synchronize: false })
@Index(['gymId'])
@Index(['metroId', 'readyTodayUntil'])
@Index(['role'], { where: "role = 'moderator'" })
export class UserRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { nullable: true, unique: true })
  email!: string | null;

  @Column('text', { default: 'member' })
  role!: Role;

  @Column('text', { default: 'active' })
  status!: AccountState;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz')
  lastActiveAt!: Date;

  @Column('text', { default: '' })
  displayName!: string;

  @Column('smallint', { nullable: true })
  birthYear!: number | null;

  /** The place that the member picked, which may be a district. */
  @Column('int', { nullable: true })
  @ForeignKey(() => CityRow)
  cityId!: number | null;

  /** The city that Discover searches. */
  @Column('int', { nullable: true })
  @ForeignKey(() => CityRow)
  metroId!: number | null;

  /** The city's zone, which decides the member's day and week. */
  @Column('text', { default: 'UTC' })
  timeZone!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => GymRow)
  gymId!: string | null;

  @Column('int', { default: 0 })
  goalMask!: number;

  /** A position in LEVELS. */
  @Column('smallint', { nullable: true })
  levelRank!: number | null;

  @Column('int', { default: 0 })
  styleMask!: number;

  /** The schedule slots, one bit for each of ALL_SLOTS. */
  @Column('int', { default: 0 })
  slotMask!: number;

  @Column('text', { default: '' })
  bio!: string;

  @Column('text', { default: 'everyone' })
  findableBy!: Audience;

  @Column('text', { nullable: true })
  gender!: Gender | null;

  @Column('timestamptz', { nullable: true })
  genderChangedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  readyTodayUntil!: Date | null;

  /** Buddies hear of Ready Today once in the day that ends here. */
  @Column('timestamptz', { nullable: true })
  readyAnnouncedUntil!: Date | null;

  /** The first profile photo. */
  @Column('uuid', { nullable: true })
  mainPhotoId!: string | null;

  @Column('int', { default: 0 })
  points!: number;

  @Column('int', { default: 0 })
  sessionsDone!: number;

  /** Seals this member's Discover cursors. It never leaves the server. */
  @Column('bytea', { default: () => 'uuid_send(gen_random_uuid())' })
  cursorKey!: Buffer;
}
