import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table as rate-limiter-flexible reads and writes it. */
@Entity('rate_limits')
export class RateLimitRow {
  @PrimaryColumn('varchar', { length: 255 })
  key!: string;

  @Column('int', { default: 0 })
  points!: number;

  @Column('bigint', { nullable: true })
  expire!: string | null;
}
