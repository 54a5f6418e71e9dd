import { LEVELS } from '@repfellow/contract';

import { CITIES, type Member } from '../driver/fixtures';
import { signUpByMail } from '../driver/signUp';
import type { DevServer } from '../server/startDevServer';
import { cycle, DEMO_GYMS, DEMO_PEOPLE, TRAINING, WEEKS } from './cast';
import { DEMO_PASSWORD, demoEmail } from './logins';
import { drawGymPhoto, drawPortrait } from './portraits';

/** These three lift at one gym, each with this week and bio, so that they match well. */
const LIFTERS: Record<string, number> = { Maya: 0, Sam: 1, Jonas: 2 };

export type Cast = (name: string) => Member;

/** Signs everyone up through the API, as the app would. */
export async function addDemoMembers(server: DevServer): Promise<Cast> {
  const members = await Promise.all(
    DEMO_PEOPLE.map(async ({ name, gender }, position): Promise<Member> => {
      const { id, token, api } = await signUpByMail(
        server.url,
        server.mailbox,
        { email: demoEmail(name), password: DEMO_PASSWORD }
      );
      const variety = name in LIFTERS ? 0 : position;
      const { bios, ...training } = cycle(TRAINING, variety);
      const gym = DEMO_GYMS[variety % (DEMO_GYMS.length + 1)];

      await api.saveProfile({
        ...training,
        displayName: name,
        birthYear:
          server.ctx.clock.now().getFullYear() - 22 - ((position * 5 + 7) % 23),
        cityId: CITIES.london,
        level: cycle(LEVELS, Math.floor(variety / 2) + 1),
        slots: cycle(WEEKS, name === 'Maya' ? 1 : variety),
        gymId: gym && (await api.addGym({ ...gym, cityId: CITIES.london })).id,
        bio: cycle(
          bios,
          LIFTERS[name] ?? Math.floor(position / TRAINING.length)
        ),
      });
      await api.setVisibility({ findableBy: 'everyone', gender });

      const photos = [
        {
          kind: 'profile' as const,
          file: await drawPortrait(name, gender, position),
        },
      ];
      const gymPhotos =
        variety % 3 === 0
          ? [{ kind: 'gym' as const, file: await drawGymPhoto(position) }]
          : [];
      for (const photo of [...photos, ...gymPhotos])
        await api.uploadPhoto(photo);
      return { id, token, api, displayName: name };
    })
  );

  return (name) => {
    const member = members.find(({ displayName }) => displayName === name);
    if (!member) throw new Error(`${name} is not in the demo.`);
    return member;
  };
}
