import {
  Check,
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryColumn,
  Unique,
} from 'typeorm';

import { CityRow } from './CityRow';

/** Make one with `newGymRow`, which derives its key and search text. */
@Entity('gyms')
@Index('gyms_search_idx', { synchronize: false })
@Unique(['cityId', 'key'])
@Check('gyms_pin_check', '(lat IS NULL) = (lng IS NULL)')
export class GymRow {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  address!: string;

  /** Always a city, never one of its districts. */
  @Column('int')
  @ForeignKey(() => CityRow)
  cityId!: number;

  @Column('float8', { nullable: true })
  lat!: number | null;

  @Column('float8', { nullable: true })
  lng!: number | null;

  /** The same for every spelling of this name and address. */
  @Column('text')
  key!: string;

  @Column('text')
  searchText!: string;

  /** From an operator's file, not from a member. */
  @Column('boolean', { default: false })
  imported!: boolean;

  /** How many members call it their home gym. Triggers on `users` keep it. */
  @Column('int', { default: 0 })
  memberCount!: number;
}
