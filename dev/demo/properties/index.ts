import { addQuarters } from 'date-fns/addQuarters';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { Schemas } from '@/api';
import { getGalleryPaths } from '../renderPaths';
import { CENTER_TEMPLATES } from './center';
import { NORTHWEST_TEMPLATES } from './northwest';
import { SIBERIA_TEMPLATES } from './siberia';
import { SOUTH_TEMPLATES } from './south';

const TEMPLATES = [
  ...SOUTH_TEMPLATES,
  ...CENTER_TEMPLATES,
  ...NORTHWEST_TEMPLATES,
  ...SIBERIA_TEMPLATES,
];
/** Below 1, because a square meter costs less in a larger flat. */
const AREA_PRICE_EXPONENT = 0.7;
const PRICE_STEP_RUB = 10_000;
const MAX_PRICE_AGE_DAYS = 5;

export function createProperties(now: Date): Schemas['Property'][] {
  return TEMPLATES.map(({ quartersToCompletion, cover, areaByRoomCount, ...fields }, index) => ({
    ...fields,
    completion: format(addQuarters(now, quartersToCompletion), 'QQQ yyyy'),
    photos: getGalleryPaths(cover.complexNumber, cover.view),
    flats: createFlats(areaByRoomCount, fields.priceFrom),
    updatedAt: subDays(now, 1 + (index % MAX_PRICE_AGE_DAYS)).toISOString(),
  })).sort((first, second) => first.priceFrom - second.priceFrom);
}

function createFlats(
  areaByRoomCount: Record<number, number>,
  priceFrom: number,
): Schemas['Flat'][] {
  const minArea = Math.min(...Object.values(areaByRoomCount));
  return Object.entries(areaByRoomCount).map(([roomCount, areaM2]) => {
    const price = priceFrom * (areaM2 / minArea) ** AREA_PRICE_EXPONENT;
    return {
      type: roomCount === '0' ? 'Студия' : `${roomCount}-комнатная`,
      areaM2,
      priceRub: Math.round(price / PRICE_STEP_RUB) * PRICE_STEP_RUB,
    };
  });
}
