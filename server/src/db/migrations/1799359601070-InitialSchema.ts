import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema implements MigrationInterface {
  name = 'InitialSchema1799359601070';

  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "cities" ("id" integer NOT NULL, "name" text NOT NULL, "region" text NOT NULL, "country" text NOT NULL, "time_zone" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "population" integer NOT NULL, "metro_id" integer NOT NULL, CONSTRAINT "cities_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE TABLE "city_file" ("checksum" text NOT NULL, CONSTRAINT "city_file_pkey" PRIMARY KEY ("checksum"))`
    );
    await runner.query(
      `CREATE TABLE "gyms" ("id" uuid NOT NULL, "name" text NOT NULL, "address" text NOT NULL, "city_id" integer NOT NULL, "lat" double precision, "lng" double precision, "key" text NOT NULL, "search_text" text NOT NULL, "imported" boolean NOT NULL DEFAULT false, "member_count" integer NOT NULL DEFAULT '0', CONSTRAINT "gyms_city_id_key_key" UNIQUE ("city_id", "key"), CONSTRAINT "gyms_pin_check" CHECK ((lat IS NULL) = (lng IS NULL)), CONSTRAINT "gyms_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE TABLE "users" ("id" uuid NOT NULL, "email" text, "role" text NOT NULL DEFAULT 'member', "status" text NOT NULL DEFAULT 'active', "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "last_active_at" TIMESTAMP WITH TIME ZONE NOT NULL, "display_name" text NOT NULL DEFAULT '', "birth_year" smallint, "city_id" integer, "metro_id" integer, "time_zone" text NOT NULL DEFAULT 'UTC', "gym_id" uuid, "goal_mask" integer NOT NULL DEFAULT '0', "level_rank" smallint, "style_mask" integer NOT NULL DEFAULT '0', "slot_mask" integer NOT NULL DEFAULT '0', "bio" text NOT NULL DEFAULT '', "findable_by" text NOT NULL DEFAULT 'everyone', "gender" text, "gender_changed_at" TIMESTAMP WITH TIME ZONE, "ready_today_until" TIMESTAMP WITH TIME ZONE, "ready_announced_until" TIMESTAMP WITH TIME ZONE, "main_photo_id" uuid, "points" integer NOT NULL DEFAULT '0', "sessions_done" integer NOT NULL DEFAULT '0', "cursor_key" bytea NOT NULL DEFAULT uuid_send(gen_random_uuid()), CONSTRAINT "users_email_key" UNIQUE ("email"), CONSTRAINT "users_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "users_role_idx" ON "users"  ("role") WHERE role = 'moderator'`
    );
    await runner.query(
      `CREATE INDEX "users_metro_id_ready_today_until_idx" ON "users"  ("metro_id", "ready_today_until") `
    );
    await runner.query(
      `CREATE INDEX "users_gym_id_idx" ON "users"  ("gym_id") `
    );
    await runner.query(
      `CREATE TABLE "blocks" ("blocker_id" uuid NOT NULL, "blocked_id" uuid NOT NULL, "blocked_name" text, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_6135c69d42b72b1cf336d42a46" CHECK (blocker_id <> blocked_id), CONSTRAINT "blocks_pkey" PRIMARY KEY ("blocker_id", "blocked_id"))`
    );
    await runner.query(
      `CREATE INDEX "blocks_blocked_id_idx" ON "blocks"  ("blocked_id") `
    );
    await runner.query(
      `CREATE INDEX "blocks_blocker_id_created_at_blocked_id_idx" ON "blocks"  ("blocker_id", "created_at", "blocked_id") `
    );
    await runner.query(
      `CREATE TABLE "chats" ("id" uuid NOT NULL, "first_id" uuid NOT NULL, "second_id" uuid NOT NULL, "hidden" boolean NOT NULL DEFAULT false, "last_seq" integer NOT NULL DEFAULT '0', "last_message_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "chats_first_id_second_id_key" UNIQUE ("first_id", "second_id"), CONSTRAINT "CHK_497d89e6b2d10a4ef12ae4421d" CHECK (first_id < second_id), CONSTRAINT "chats_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "chats_second_id_idx" ON "chats"  ("second_id") `
    );
    await runner.query(
      `CREATE TABLE "buddies" ("first_id" uuid NOT NULL, "second_id" uuid NOT NULL, "chat_id" uuid NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "buddies_chat_id_key" UNIQUE ("chat_id"), CONSTRAINT "CHK_0c2cc9f120eb792e8f980bdfb1" CHECK (first_id < second_id), CONSTRAINT "buddies_pkey" PRIMARY KEY ("first_id", "second_id"))`
    );
    await runner.query(
      `CREATE INDEX "buddies_second_id_idx" ON "buddies"  ("second_id") `
    );
    await runner.query(
      `CREATE TABLE "login_tokens" ("hash" text NOT NULL, "user_id" uuid NOT NULL, "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "login_tokens_pkey" PRIMARY KEY ("hash"))`
    );
    await runner.query(
      `CREATE INDEX "login_tokens_user_id_idx" ON "login_tokens"  ("user_id") `
    );
    await runner.query(
      `CREATE TABLE "devices" ("token" text NOT NULL, "platform" text NOT NULL, "user_id" uuid NOT NULL, "token_hash" text NOT NULL, "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "devices_pkey" PRIMARY KEY ("token"))`
    );
    await runner.query(
      `CREATE INDEX "devices_user_id_idx" ON "devices"  ("user_id") `
    );
    await runner.query(
      `CREATE INDEX "devices_token_hash_idx" ON "devices"  ("token_hash") `
    );
    await runner.query(
      `CREATE TABLE "identities" ("provider" text NOT NULL, "subject" text NOT NULL, "user_id" uuid NOT NULL, CONSTRAINT "identities_pkey" PRIMARY KEY ("provider", "subject"))`
    );
    await runner.query(
      `CREATE INDEX "identities_user_id_idx" ON "identities"  ("user_id") `
    );
    await runner.query(
      `CREATE TABLE "invites" ("code" text NOT NULL, "owner_id" uuid NOT NULL, CONSTRAINT "invites_owner_id_key" UNIQUE ("owner_id"), CONSTRAINT "invites_pkey" PRIMARY KEY ("code"))`
    );
    await runner.query(
      `CREATE TABLE "invite_holders" ("code" text NOT NULL, "holder_id" uuid NOT NULL, CONSTRAINT "invite_holders_pkey" PRIMARY KEY ("code", "holder_id"))`
    );
    await runner.query(
      `CREATE TABLE "mailed_codes" ("ticket_hash" text NOT NULL, "purpose" text NOT NULL, "email" text NOT NULL, "code_hash" text, "password_hash" text, "tries" smallint NOT NULL DEFAULT '0', "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "mailed_codes_pkey" PRIMARY KEY ("ticket_hash"))`
    );
    await runner.query(
      `CREATE INDEX "mailed_codes_email_idx" ON "mailed_codes"  ("email") `
    );
    await runner.query(
      `CREATE TABLE "sessions" ("id" uuid NOT NULL, "chat_id" uuid NOT NULL, "author_id" uuid NOT NULL, "proposer_id" uuid NOT NULL, "invitee_id" uuid NOT NULL, "start_at" TIMESTAMP WITH TIME ZONE NOT NULL, "slot" smallint NOT NULL, "duration_min" smallint NOT NULL, "time_zone" text NOT NULL, "place_name" text NOT NULL, "gym_id" uuid, "workout_type" text NOT NULL, "notes" text NOT NULL, "status" text NOT NULL, "revision" integer NOT NULL DEFAULT '1', "version" integer NOT NULL DEFAULT '1', "answers" jsonb NOT NULL DEFAULT '[]', "move_start_at" TIMESTAMP WITH TIME ZONE, "move_invitee_id" uuid, "series_id" uuid, "series" jsonb, "done_by" uuid array NOT NULL, "done_deadline" TIMESTAMP WITH TIME ZONE, "reminder_min" jsonb NOT NULL, CONSTRAINT "CHK_9edfe1d4945104d37071152ccc" CHECK ((move_start_at IS NULL) = (move_invitee_id IS NULL)), CONSTRAINT "CHK_f014ed8582f83751ced06cf573" CHECK (proposer_id <> invitee_id), CONSTRAINT "CHK_becb94bbce96ad34473dd3ef29" CHECK (duration_min BETWEEN 15 AND 240), CONSTRAINT "sessions_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "sessions_done_deadline_idx" ON "sessions"  ("done_deadline") WHERE status = 'confirmed' AND done_deadline IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_move_invitee_id_move_start_at_idx" ON "sessions"  ("move_invitee_id", "move_start_at") WHERE move_invitee_id IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_series_id_idx" ON "sessions"  ("series_id") WHERE series_id IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "sessions_chat_id_slot_start_at_idx" ON "sessions"  ("chat_id", "slot", "start_at") WHERE status IN ('confirmed', 'completed')`
    );
    await runner.query(
      `CREATE INDEX "sessions_invitee_id_status_start_at_idx" ON "sessions"  ("invitee_id", "status", "start_at") `
    );
    await runner.query(
      `CREATE INDEX "sessions_proposer_id_status_start_at_idx" ON "sessions"  ("proposer_id", "status", "start_at") `
    );
    await runner.query(
      `CREATE TABLE "messages" ("id" uuid NOT NULL, "chat_id" uuid NOT NULL, "seq" integer NOT NULL, "sender_id" uuid NOT NULL, "type" text NOT NULL, "text" text NOT NULL, "session_id" uuid, "sent_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "messages_chat_id_seq_key" UNIQUE ("chat_id", "seq"), CONSTRAINT "messages_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "messages_chat_id_sender_id_seq_idx" ON "messages"  ("chat_id", "sender_id", "seq") `
    );
    await runner.query(
      `CREATE TABLE "reports" ("id" uuid NOT NULL, "reporter_id" uuid NOT NULL, "target_id" uuid NOT NULL, "reason" text NOT NULL, "text" text NOT NULL, "messages" jsonb NOT NULL, "status" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_1e6955902d4afb77db4ea756b0" CHECK (reporter_id <> target_id), CONSTRAINT "reports_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "reports_created_at_id_idx" ON "reports"  ("created_at", "id") WHERE status = 'open'`
    );
    await runner.query(
      `CREATE INDEX "reports_target_id_reporter_id_idx" ON "reports"  ("target_id", "reporter_id") `
    );
    await runner.query(
      `CREATE TABLE "moderation_steps" ("id" integer GENERATED BY DEFAULT AS IDENTITY NOT NULL, "member_id" uuid NOT NULL, "moderator_id" uuid, "action" text NOT NULL, "report_id" uuid, "in_force" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "moderation_steps_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "moderation_steps_id_idx" ON "moderation_steps"  ("id") WHERE in_force`
    );
    await runner.query(
      `CREATE UNIQUE INDEX "moderation_steps_member_id_idx" ON "moderation_steps"  ("member_id") WHERE in_force`
    );
    await runner.query(
      `CREATE INDEX "moderation_steps_member_id_id_idx" ON "moderation_steps"  ("member_id", "id") `
    );
    await runner.query(
      `CREATE TABLE "notice_switches" ("user_id" uuid NOT NULL, "buddies" boolean NOT NULL DEFAULT true, "messages" boolean NOT NULL DEFAULT true, "reminders" boolean NOT NULL DEFAULT true, CONSTRAINT "notice_switches_pkey" PRIMARY KEY ("user_id"))`
    );
    await runner.query(
      `CREATE TABLE "outbox" ("id" bigint GENERATED BY DEFAULT AS IDENTITY NOT NULL, "notice_id" uuid NOT NULL, "user_id" uuid NOT NULL, "from_id" uuid, "type" text NOT NULL, "title" text NOT NULL, "body" text NOT NULL, "chat_id" uuid, "session_id" uuid, "due_at" TIMESTAMP WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, "leased_until" TIMESTAMP WITH TIME ZONE, "device_token" text, "failures" smallint NOT NULL DEFAULT '0', CONSTRAINT "outbox_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "outbox_user_id_idx" ON "outbox"  ("user_id") `
    );
    await runner.query(
      `CREATE INDEX "outbox_from_id_idx" ON "outbox"  ("from_id") `
    );
    await runner.query(
      `CREATE INDEX "outbox_session_id_idx" ON "outbox"  ("session_id") WHERE session_id IS NOT NULL`
    );
    await runner.query(
      `CREATE INDEX "outbox_due_at_idx" ON "outbox"  ("due_at") `
    );
    await runner.query(
      `CREATE TABLE "passwords" ("user_id" uuid NOT NULL, "hash" text NOT NULL, CONSTRAINT "passwords_pkey" PRIMARY KEY ("user_id"))`
    );
    await runner.query(
      `CREATE TABLE "photos" ("id" uuid NOT NULL, "user_id" uuid NOT NULL, "kind" text NOT NULL, "position" integer NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "photos_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "photos_user_id_idx" ON "photos"  ("user_id") `
    );
    await runner.query(
      `CREATE TABLE "point_events" ("id" bigint GENERATED BY DEFAULT AS IDENTITY NOT NULL, "user_id" uuid NOT NULL, "reason" text NOT NULL, "occasion" text NOT NULL, "points" integer NOT NULL, "session_id" uuid, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "point_events_user_id_reason_occasion_key" UNIQUE ("user_id", "reason", "occasion"), CONSTRAINT "point_events_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "point_events_user_id_id_idx" ON "point_events"  ("user_id", "id") `
    );
    await runner.query(
      `CREATE TABLE "rate_limits" ("key" character varying(255) NOT NULL, "points" integer NOT NULL DEFAULT '0', "expire" bigint, CONSTRAINT "rate_limits_pkey" PRIMARY KEY ("key"))`
    );
    await runner.query(
      `CREATE TABLE "read_marks" ("chat_id" uuid NOT NULL, "user_id" uuid NOT NULL, "seq" integer NOT NULL, "read_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "read_marks_pkey" PRIMARY KEY ("chat_id", "user_id"))`
    );
    await runner.query(
      `CREATE TABLE "socket_io_attachments" ("id" bigint GENERATED BY DEFAULT AS IDENTITY NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(), "payload" bytea NOT NULL, CONSTRAINT "socket_io_attachments_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE TABLE "requests" ("id" uuid NOT NULL, "from_id" uuid NOT NULL, "to_id" uuid NOT NULL, "pair" text NOT NULL, "note" text NOT NULL, "status" text NOT NULL, "created_at" TIMESTAMP WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, "responded_at" TIMESTAMP WITH TIME ZONE, "counts_until" TIMESTAMP WITH TIME ZONE NOT NULL, "ask_again_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "CHK_cdad7f4d3e16183c0fa51be38c" CHECK (from_id <> to_id), CONSTRAINT "requests_pkey" PRIMARY KEY ("id"))`
    );
    await runner.query(
      `CREATE INDEX "requests_to_id_expires_at_idx" ON "requests"  ("to_id", "expires_at") WHERE status = 'pending'`
    );
    await runner.query(
      `CREATE INDEX "requests_from_id_expires_at_idx" ON "requests"  ("from_id", "expires_at") WHERE status = 'pending'`
    );
    await runner.query(
      `CREATE INDEX "requests_from_id_counts_until_idx" ON "requests"  ("from_id", "counts_until") `
    );
    await runner.query(
      `CREATE INDEX "requests_from_id_ask_again_at_idx" ON "requests"  ("from_id", "ask_again_at") `
    );
    await runner.query(
      `CREATE INDEX "requests_from_id_to_id_idx" ON "requests"  ("from_id", "to_id") `
    );
    await runner.query(
      `CREATE UNIQUE INDEX "requests_pair_idx" ON "requests"  ("pair") WHERE status = 'pending'`
    );
    await runner.query(
      `CREATE TABLE "skips" ("user_id" uuid NOT NULL, "skipped_id" uuid NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "skips_pkey" PRIMARY KEY ("user_id", "skipped_id"))`
    );
    await runner.query(
      `CREATE TABLE "spent_nonces" ("hash" text NOT NULL, "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "spent_nonces_pkey" PRIMARY KEY ("hash"))`
    );
    await runner.query(
      `ALTER TABLE "gyms" ADD CONSTRAINT "gyms_city_id_fkey" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "users" ADD CONSTRAINT "users_city_id_fkey" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "users" ADD CONSTRAINT "users_metro_id_fkey" FOREIGN KEY ("metro_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "users" ADD CONSTRAINT "users_gym_id_fkey" FOREIGN KEY ("gym_id") REFERENCES "gyms"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_fkey" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_fkey" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "chats" ADD CONSTRAINT "chats_first_id_fkey" FOREIGN KEY ("first_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "chats" ADD CONSTRAINT "chats_second_id_fkey" FOREIGN KEY ("second_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "buddies" ADD CONSTRAINT "buddies_first_id_fkey" FOREIGN KEY ("first_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "buddies" ADD CONSTRAINT "buddies_second_id_fkey" FOREIGN KEY ("second_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "buddies" ADD CONSTRAINT "buddies_chat_id_fkey" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "login_tokens" ADD CONSTRAINT "login_tokens_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "devices" ADD CONSTRAINT "devices_token_hash_fkey" FOREIGN KEY ("token_hash") REFERENCES "login_tokens"("hash") ON DELETE CASCADE ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "invites" ADD CONSTRAINT "invites_owner_id_fkey" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" ADD CONSTRAINT "invite_holders_code_fkey" FOREIGN KEY ("code") REFERENCES "invites"("code") ON DELETE CASCADE ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" ADD CONSTRAINT "invite_holders_holder_id_fkey" FOREIGN KEY ("holder_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "sessions_chat_id_fkey" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "sessions_proposer_id_fkey" FOREIGN KEY ("proposer_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "sessions_invitee_id_fkey" FOREIGN KEY ("invitee_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "sessions" ADD CONSTRAINT "sessions_gym_id_fkey" FOREIGN KEY ("gym_id") REFERENCES "gyms"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "messages" ADD CONSTRAINT "messages_chat_id_fkey" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_fkey" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "messages" ADD CONSTRAINT "messages_session_id_fkey" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_fkey" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "reports" ADD CONSTRAINT "reports_target_id_fkey" FOREIGN KEY ("target_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" ADD CONSTRAINT "moderation_steps_member_id_fkey" FOREIGN KEY ("member_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" ADD CONSTRAINT "moderation_steps_moderator_id_fkey" FOREIGN KEY ("moderator_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" ADD CONSTRAINT "moderation_steps_report_id_fkey" FOREIGN KEY ("report_id") REFERENCES "reports"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "notice_switches" ADD CONSTRAINT "notice_switches_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "passwords" ADD CONSTRAINT "passwords_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "point_events" ADD CONSTRAINT "point_events_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "point_events" ADD CONSTRAINT "point_events_session_id_fkey" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_chat_id_fkey" FOREIGN KEY ("chat_id") REFERENCES "chats"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "requests" ADD CONSTRAINT "requests_from_id_fkey" FOREIGN KEY ("from_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "requests" ADD CONSTRAINT "requests_to_id_fkey" FOREIGN KEY ("to_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "skips" ADD CONSTRAINT "skips_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
    await runner.query(
      `ALTER TABLE "skips" ADD CONSTRAINT "skips_skipped_id_fkey" FOREIGN KEY ("skipped_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      `ALTER TABLE "skips" DROP CONSTRAINT "skips_skipped_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "skips" DROP CONSTRAINT "skips_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "requests" DROP CONSTRAINT "requests_to_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "requests" DROP CONSTRAINT "requests_from_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "read_marks" DROP CONSTRAINT "read_marks_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "read_marks" DROP CONSTRAINT "read_marks_chat_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "point_events" DROP CONSTRAINT "point_events_session_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "point_events" DROP CONSTRAINT "point_events_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "photos" DROP CONSTRAINT "photos_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "passwords" DROP CONSTRAINT "passwords_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "outbox" DROP CONSTRAINT "outbox_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "notice_switches" DROP CONSTRAINT "notice_switches_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" DROP CONSTRAINT "moderation_steps_report_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" DROP CONSTRAINT "moderation_steps_moderator_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "moderation_steps" DROP CONSTRAINT "moderation_steps_member_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "reports" DROP CONSTRAINT "reports_target_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "messages" DROP CONSTRAINT "messages_session_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "messages" DROP CONSTRAINT "messages_sender_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "messages" DROP CONSTRAINT "messages_chat_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "sessions_gym_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "sessions_invitee_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "sessions_proposer_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "sessions" DROP CONSTRAINT "sessions_chat_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" DROP CONSTRAINT "invite_holders_holder_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "invite_holders" DROP CONSTRAINT "invite_holders_code_fkey"`
    );
    await runner.query(
      `ALTER TABLE "invites" DROP CONSTRAINT "invites_owner_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "identities" DROP CONSTRAINT "identities_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "devices" DROP CONSTRAINT "devices_token_hash_fkey"`
    );
    await runner.query(
      `ALTER TABLE "devices" DROP CONSTRAINT "devices_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "login_tokens" DROP CONSTRAINT "login_tokens_user_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "buddies" DROP CONSTRAINT "buddies_chat_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "buddies" DROP CONSTRAINT "buddies_second_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "buddies" DROP CONSTRAINT "buddies_first_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "chats" DROP CONSTRAINT "chats_second_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "chats" DROP CONSTRAINT "chats_first_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "blocks" DROP CONSTRAINT "blocks_blocked_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "blocks" DROP CONSTRAINT "blocks_blocker_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "users" DROP CONSTRAINT "users_gym_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "users" DROP CONSTRAINT "users_metro_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "users" DROP CONSTRAINT "users_city_id_fkey"`
    );
    await runner.query(
      `ALTER TABLE "gyms" DROP CONSTRAINT "gyms_city_id_fkey"`
    );
    await runner.query(`DROP TABLE "spent_nonces"`);
    await runner.query(`DROP TABLE "skips"`);
    await runner.query(`DROP INDEX "public"."requests_pair_idx"`);
    await runner.query(`DROP INDEX "public"."requests_from_id_to_id_idx"`);
    await runner.query(
      `DROP INDEX "public"."requests_from_id_ask_again_at_idx"`
    );
    await runner.query(
      `DROP INDEX "public"."requests_from_id_counts_until_idx"`
    );
    await runner.query(`DROP INDEX "public"."requests_from_id_expires_at_idx"`);
    await runner.query(`DROP INDEX "public"."requests_to_id_expires_at_idx"`);
    await runner.query(`DROP TABLE "requests"`);
    await runner.query(`DROP TABLE "socket_io_attachments"`);
    await runner.query(`DROP TABLE "read_marks"`);
    await runner.query(`DROP TABLE "rate_limits"`);
    await runner.query(`DROP INDEX "public"."point_events_user_id_id_idx"`);
    await runner.query(`DROP TABLE "point_events"`);
    await runner.query(`DROP INDEX "public"."photos_user_id_idx"`);
    await runner.query(`DROP TABLE "photos"`);
    await runner.query(`DROP TABLE "passwords"`);
    await runner.query(`DROP INDEX "public"."outbox_due_at_idx"`);
    await runner.query(`DROP INDEX "public"."outbox_session_id_idx"`);
    await runner.query(`DROP INDEX "public"."outbox_from_id_idx"`);
    await runner.query(`DROP INDEX "public"."outbox_user_id_idx"`);
    await runner.query(`DROP TABLE "outbox"`);
    await runner.query(`DROP TABLE "notice_switches"`);
    await runner.query(
      `DROP INDEX "public"."moderation_steps_member_id_id_idx"`
    );
    await runner.query(`DROP INDEX "public"."moderation_steps_member_id_idx"`);
    await runner.query(`DROP INDEX "public"."moderation_steps_id_idx"`);
    await runner.query(`DROP TABLE "moderation_steps"`);
    await runner.query(
      `DROP INDEX "public"."reports_target_id_reporter_id_idx"`
    );
    await runner.query(`DROP INDEX "public"."reports_created_at_id_idx"`);
    await runner.query(`DROP TABLE "reports"`);
    await runner.query(
      `DROP INDEX "public"."messages_chat_id_sender_id_seq_idx"`
    );
    await runner.query(`DROP TABLE "messages"`);
    await runner.query(
      `DROP INDEX "public"."sessions_proposer_id_status_start_at_idx"`
    );
    await runner.query(
      `DROP INDEX "public"."sessions_invitee_id_status_start_at_idx"`
    );
    await runner.query(
      `DROP INDEX "public"."sessions_chat_id_slot_start_at_idx"`
    );
    await runner.query(`DROP INDEX "public"."sessions_series_id_idx"`);
    await runner.query(
      `DROP INDEX "public"."sessions_move_invitee_id_move_start_at_idx"`
    );
    await runner.query(`DROP INDEX "public"."sessions_done_deadline_idx"`);
    await runner.query(`DROP TABLE "sessions"`);
    await runner.query(`DROP INDEX "public"."mailed_codes_email_idx"`);
    await runner.query(`DROP TABLE "mailed_codes"`);
    await runner.query(`DROP TABLE "invite_holders"`);
    await runner.query(`DROP TABLE "invites"`);
    await runner.query(`DROP INDEX "public"."identities_user_id_idx"`);
    await runner.query(`DROP TABLE "identities"`);
    await runner.query(`DROP INDEX "public"."devices_token_hash_idx"`);
    await runner.query(`DROP INDEX "public"."devices_user_id_idx"`);
    await runner.query(`DROP TABLE "devices"`);
    await runner.query(`DROP INDEX "public"."login_tokens_user_id_idx"`);
    await runner.query(`DROP TABLE "login_tokens"`);
    await runner.query(`DROP INDEX "public"."buddies_second_id_idx"`);
    await runner.query(`DROP TABLE "buddies"`);
    await runner.query(`DROP INDEX "public"."chats_second_id_idx"`);
    await runner.query(`DROP TABLE "chats"`);
    await runner.query(
      `DROP INDEX "public"."blocks_blocker_id_created_at_blocked_id_idx"`
    );
    await runner.query(`DROP INDEX "public"."blocks_blocked_id_idx"`);
    await runner.query(`DROP TABLE "blocks"`);
    await runner.query(`DROP INDEX "public"."users_gym_id_idx"`);
    await runner.query(
      `DROP INDEX "public"."users_metro_id_ready_today_until_idx"`
    );
    await runner.query(`DROP INDEX "public"."users_role_idx"`);
    await runner.query(`DROP TABLE "users"`);
    await runner.query(`DROP TABLE "gyms"`);
    await runner.query(`DROP TABLE "city_file"`);
    await runner.query(`DROP TABLE "cities"`);
  }
}
