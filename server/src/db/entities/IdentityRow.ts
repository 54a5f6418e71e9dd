import type { SocialProvider } from '@repfellow/contract';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserRow } from './UserRow';

/** An Apple or Google account that signs a member in. */
@Entity('identities')
export class IdentityRow {
  @PrimaryColumn('text')
  provider!: SocialProvider;

  /** The provider's id for the person, which outlasts a change of address. */
  @PrimaryColumn('text')
  subject!: string;

  @Column('uuid')
  @ForeignKey(() => UserRow)
  @Index()
  userId!: string;
}
