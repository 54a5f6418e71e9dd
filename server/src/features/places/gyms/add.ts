import {
  type Gym,
  LIMITS,
  type ParsedInput,
  pinOf,
  Refusal,
} from '@repfellow/contract';

import type { Context } from '../../../context';
import { kmBetween } from '../geo';
import { findGym, requireCity } from '../lookup';
import { newGymRow, storeGyms } from './rows';

export async function addGym(
  ctx: Context,
  { cityId, ...gym }: ParsedInput<'addGym'>
): Promise<Gym> {
  const city = await requireCity(ctx, cityId);
  const pin = pinOf(gym);
  if (pin && kmBetween(city, pin) > LIMITS.gymPinKm) {
    throw Refusal.ofField(
      'lat',
      `The pin is more than ${LIMITS.gymPinKm} km from ${city.name}. Move it or remove it.`
    );
  }

  const [id = null] = await storeGyms(ctx.db, [
    newGymRow({ cityId: city.metroId, ...gym }),
  ]);
  return (await findGym(ctx, id)) as Gym;
}
