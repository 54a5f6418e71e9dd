import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { CityRow } from './CityRow';

@Entity('gyms')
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
  @Index()
  cityId!: number;

  @Column('float8', { nullable: true })
  lat!: number | null;

  @Column('float8', { nullable: true })
  lng!: number | null;
}
