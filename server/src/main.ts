import { access, constants, mkdir } from 'node:fs/promises';

import { systemClock } from './adapters/clock';
import { providerVerifier } from './adapters/identityVerifier';
import { smtpMailer } from './adapters/mailer';
import { folderPhotoStore } from './adapters/photoStore';
import { phoneGateways } from './adapters/push/phoneGateways';
import { indexCityNames } from './features/places/cities/nameIndex';
import { databaseThrottle } from './http/throttle';
import { createLog } from './log';
import { apnsSettings, fcmSettings, serverSettings } from './serverSettings';
import { OperatorProblem, readSettingGroup, readSettings } from './settings';
import { start } from './start';

/** Within the 30 seconds that most process managers wait before they kill. */
const STOP_WITHIN_MS = 25_000;

async function serve(): Promise<void> {
  const settings = readSettings(serverSettings);
  const push = {
    apns: readSettingGroup('APNS_', apnsSettings),
    fcm: readSettingGroup('FCM_', fcmSettings),
  };
  await preparePhotoFolder(settings.PHOTO_FOLDER);
  indexCityNames();

  const log = createLog(settings.LOG_LEVEL);
  const server = await start({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    makeThrottle: databaseThrottle,
    services: {
      log,
      clock: systemClock,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      photoStore: folderPhotoStore(settings.PHOTO_FOLDER),
      pushGateway: phoneGateways(push),
      identityVerifier: providerVerifier({
        apple: settings.APPLE_CLIENT_IDS,
        google: settings.GOOGLE_CLIENT_IDS,
      }),
    },
  });
  const stopAsked = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
  );
  log.info(
    { port: server.port, apns: !!push.apns, fcm: !!push.fcm },
    'listening'
  );

  await stopAsked;
  setTimeout(() => process.exit(1), STOP_WITHIN_MS);
  await server.stop();
  log.info('stopped');
}

async function preparePhotoFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorProblem(
      `The setting PHOTO_FOLDER names a folder that can't be written: ${(error as Error).message}`
    );
  }
}

try {
  await serve();
  process.exit(0);
} catch (error) {
  console.error(error instanceof OperatorProblem ? error.message : error);
  process.exit(1);
}
