import type { NoticeSwitches } from '@repfellow/contract';

import type { Context } from '../../context';
import { type DeviceRow, OutboxRow } from '../../db/entities';
import { columnsOf } from '../../db/prepared';
import { reachableSql } from '../safety/visibility';

export const BATCH = 500;
/** Longer than a gateway may take, so a lease runs out only when its server has died. */
const LEASE = `interval '30 seconds'`;

export interface Claim extends OutboxRow {
  /** False if what it says has stopped being so, or may no longer be told. */
  stillTrue: boolean;
  switches: NoticeSwitches | null;
  phones: Pick<DeviceRow, 'token' | 'platform'>[];
}

const STILL_TRUE = `o.expires_at > $1
  AND (o.from_id IS NULL OR (SELECT ${reachableSql('u', 'o.user_id')} FROM users u WHERE u.id = o.from_id))
  AND (o.type NOT IN ('reminder', 'mark_done') OR (
    SELECT s.status = 'confirmed' AND CASE o.type
      WHEN 'reminder' THEN s.start_at = o.expires_at
      ELSE o.user_id <> ALL (s.done_by) END
    FROM sessions s WHERE s.id = o.session_id))`;

/** Leases the notices that are longest due, and reads what decides about them as it is now. */
export function claimDue({ db, clock }: Context): Promise<Claim[]> {
  return db.query(
    `WITH claimed AS (
       UPDATE outbox SET leased_until = now() + ${LEASE}
       WHERE id = ANY (ARRAY(
         SELECT id FROM outbox
         WHERE due_at <= $1 AND (leased_until IS NULL OR leased_until < now())
         ORDER BY due_at LIMIT ${BATCH} FOR UPDATE SKIP LOCKED))
       RETURNING *)
     SELECT ${columnsOf(db, OutboxRow, 'o')},
       (${STILL_TRUE}) IS TRUE AS "stillTrue",
       (SELECT to_json(w) FROM notice_switches w WHERE w.user_id = o.user_id) AS switches,
       (SELECT coalesce(json_agg(json_build_object('token', d.token, 'platform', d.platform)), '[]')
        FROM devices d
        WHERE d.user_id = o.user_id AND d.token = coalesce(o.device_token, d.token)) AS phones
     FROM claimed o ORDER BY o.due_at, o.id`,
    [clock.now()]
  );
}
