import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Keeps an identity token from signing anyone in twice. */
@Entity('spent_nonces')
export class SpentNonceRow {
  @PrimaryColumn('text')
  hash!: string;

  /** The token's own expiry, from when it is refused anyway. */
  @Column('timestamptz')
  expiresAt!: Date;
}
