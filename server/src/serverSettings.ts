import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';

import { databaseSettings } from './settings';

const fileText = z
  .string()
  .refine(existsSync, 'names a file that does not exist')
  .transform((file) => readFileSync(file, 'utf8'));

const commaList = z
  .string()
  .default('')
  .transform((list) => list.split(/[\s,]+/).filter(Boolean));

/** Each is described in docs/production.md. */
export const serverSettings = databaseSettings.extend({
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must look like smtps://USER:PASSWORD@HOST:PORT'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PHOTO_FOLDER: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union([z.coerce.number().int().positive(), z.string()])
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  APPLE_CLIENT_IDS: commaList,
  GOOGLE_CLIENT_IDS: commaList,
});

export const apnsSettings = z
  .object({
    APNS_KEY_FILE: fileText,
    APNS_KEY_ID: z.string(),
    APNS_TEAM_ID: z.string(),
    APNS_BUNDLE_ID: z.string(),
    APNS_URL: z.url().default('https://api.push.apple.com'),
  })
  .transform((env) => ({
    privateKey: env.APNS_KEY_FILE,
    keyId: env.APNS_KEY_ID,
    teamId: env.APNS_TEAM_ID,
    bundleId: env.APNS_BUNDLE_ID,
    origin: env.APNS_URL,
  }));

export const fcmSettings = z
  .object({
    FCM_KEY_FILE: fileText,
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
  })
  .transform((env) => ({
    serviceAccount: env.FCM_KEY_FILE,
    origin: env.FCM_URL,
  }));
