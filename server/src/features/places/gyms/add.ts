import {
  type Gym,
  LIMITS,
  type ParsedInput,
  Refusal,
} from '@repfellow/contract';

import type { Context } from '../../../context';
import { kmBetween } from '../geo';
import { findGym, requireCity } from '../lookup';
import { newGymRow, storeGyms } from './rows';

export async function addGym(
  ctx: Context,
  { cityId, name, address, lat = null, lng = null }: ParsedInput<'addGym'>
): Promise<Gym> {
  const city = await requireCity(ctx, cityId);
  if (
    lat !== null &&
    lng !== null &&
    kmBetween(city, { lat, lng }) > LIMITS.gymPinKm
  ) {
    throw Refusal.ofField(
      'lat',
      `The pin is more than ${LIMITS.gymPinKm} km from ${city.name}. Move it or remove it.`
    );
  }

  const [id = null] = await storeGyms(ctx.db, [
    newGymRow({ cityId: city.metroId, name, address, lat, lng }),
  ]);
  return (await findGym(ctx, id)) as Gym;
}
