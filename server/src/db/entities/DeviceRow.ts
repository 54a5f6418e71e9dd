import type { PhonePlatform } from '@repfellow/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { LoginTokenRow } from './LoginTokenRow';
import { UserRow } from './UserRow';

/** A phone that gets a member's pushes. */
@Entity('devices')
export class DeviceRow {
  /** From APNs or FCM. */
  @PrimaryColumn('text')
  token!: string;

  @Column('text')
  platform!: PhonePlatform;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  userId!: string;

  /** The login that registered it. However that ends, its pushes end too. */
  @Column('text')
  @ForeignKey(() => LoginTokenRow, { onDelete: 'CASCADE' })
  @Index()
  tokenHash!: string;

  @Column('timestamptz')
  updatedAt!: Date;
}
