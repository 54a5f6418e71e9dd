import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** Where Socket.IO's adapter parks, for a minute, what is too big for a NOTIFY. */
@Entity('socket_io_attachments')
export class RelayAttachmentRow {
  @PrimaryGeneratedColumn('identity', { type: 'bigint' })
  id!: string;

  @Column('timestamptz', { default: () => 'now()' })
  createdAt!: Date;

  @Column('bytea')
  payload!: Buffer;
}
