import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const envFile = path.join(PROJECT_ROOT, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

export const DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://repfellow:repfellow@127.0.0.1:5432/repfellow_dev';

/** Shared by every dev server of this checkout, as a database may be. */
export const DEV_PHOTO_FOLDER = path.join(PROJECT_ROOT, '.data', 'photos');
