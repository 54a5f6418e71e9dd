import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A GeoNames place. */
@Entity('cities')
export class CityRow {
  @PrimaryColumn('int')
  id!: number;

  @Column('text')
  name!: string;

  @Column('text')
  region!: string;

  @Column('text')
  country!: string;

  @Column('text')
  timeZone!: string;

  @Column('float8')
  lat!: number;

  @Column('float8')
  lng!: number;

  @Column('int')
  population!: number;

  /** The city that this district belongs to; its own id for a city. */
  @Column('int')
  metroId!: number;
}

/** Names the city file that `cities` was last loaded from. */
@Entity('city_file')
export class CityFileRow {
  @PrimaryColumn('text')
  checksum!: string;
}
