import type { PhotoKind } from '@repfellow/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

@Entity('photos')
export class PhotoRow {
  /** Also the key of its files in the photo store. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  userId!: string;

  @Column('text')
  kind!: PhotoKind;

  @Column('int')
  position!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
