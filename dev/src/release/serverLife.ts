import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { drawPortrait } from '../demo/portraits';
import { CITIES } from '../driver/fixtures';
import { httpDriver } from '../driver/http';
import {
  type ProductionServer,
  startProductionServer,
} from '../driver/productionServer';
import { signUpByMail } from '../driver/signUp';
import { startSmtp } from '../driver/smtp';
import { withClient } from '../server/database';
import { createEmptyDatabase } from '../server/scratchDatabase';
import { tableDigests } from '../server/tableDigests';

const KIM = { email: 'kim@example.com', password: 'three sets of five' };

/** From an empty database to a member, a clean stop, and a restored backup. */
export async function checkServerLife(checkout: string): Promise<void> {
  const [smtp, live, restored] = await Promise.all([
    startSmtp(),
    createEmptyDatabase(),
    createEmptyDatabase(),
  ]);
  const servers: ProductionServer[] = [];

  async function serve(DATABASE_URL: string): Promise<ProductionServer> {
    const server = await startProductionServer(checkout, {
      DATABASE_URL,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'hello@example.com',
      PHOTO_FOLDER: path.join(checkout, 'photos'),
    });
    servers.push(server);
    return server;
  }

  try {
    const [one, other] = await Promise.all([serve(live.url), serve(live.url)]);
    console.log('✓ Two servers start together on an empty database');

    const { api, token } = await signUpByMail(one.url, smtp, KIM);
    await api.saveProfile({
      displayName: 'Kim',
      birthYear: 1995,
      cityId: CITIES.london,
      goals: ['strength'],
      level: 'beginner',
      styles: ['weights'],
      slots: [{ weekday: 0, part: 'morning' }],
    });
    const upload = {
      kind: 'profile' as const,
      file: await drawPortrait('Kim', 'woman', 0),
    };
    const photo = await api.uploadPhoto(upload);
    const kim = await httpDriver(other.url, token).getMe();
    assert(kim.profileComplete);
    console.log('✓ A new member signs up through SMTP and finishes a profile');

    assert.deepEqual(await Promise.all([one.stop(), other.stop()]), [0, 0]);
    console.log('✓ Both stop cleanly on SIGTERM');

    const dump = path.join(checkout, 'repfellow.dump');
    execFileSync('pg_dump', ['--format=custom', `--file=${dump}`, live.url]);
    execFileSync('pg_restore', [
      '--no-owner',
      '--exit-on-error',
      `--dbname=${restored.url}`,
      dump,
    ]);
    assert.deepEqual(
      await withClient(restored.url, tableDigests),
      await withClient(live.url, tableDigests)
    );

    const { url } = await serve(restored.url);
    assert.deepEqual((await httpDriver(url).signIn(KIM)).user, kim);
    assert(
      (
        await httpDriver(url, token).getPhotoFile({
          id: photo.id,
          size: 'card',
        })
      ).length > 0
    );
    console.log('✓ A dump restores whole, and the member signs in to it');
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([smtp.stop(), live.drop(), restored.drop()]);
  }
}
