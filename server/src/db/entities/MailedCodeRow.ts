import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A sign-up or password reset that waits for its code. */
@Entity('mailed_codes')
export class MailedCodeRow {
  @PrimaryColumn('text')
  ticketHash!: string;

  @Column('text')
  purpose!: 'sign_up' | 'reset';

  @Column('text')
  @Index()
  email!: string;

  /** Null where the mail held no code, so that every try is wrong. */
  @Column('text', { nullable: true })
  codeHash!: string | null;

  /** The password that a sign-up chose. */
  @Column('text', { nullable: true })
  passwordHash!: string | null;

  @Column('smallint', { default: 0 })
  tries!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
