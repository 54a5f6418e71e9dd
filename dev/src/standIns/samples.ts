import type { City, Me, Person, Photo } from '@repfellow/contract';

export const SAMPLE_CITY: City = {
  kind: 'city',
  id: '2643743',
  name: 'London',
  region: 'England',
  country: 'GB',
  timeZone: 'Europe/London',
  lat: 51.5,
  lng: -0.13,
  partOf: null,
};

export function samplePhoto(
  id: string,
  kind: Photo['kind'] = 'profile'
): Photo {
  const url = `/photos/${id}`;
  return { id, kind, url, cardUrl: url, avatarUrl: url };
}

export const SAMPLE_ME: Me = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'kim@example.com',
  role: 'member',
  status: 'active',
  points: 0,
  sessionsDone: 0,
  readyTodayUntil: null,
  profileComplete: true,
  displayName: 'Kim',
  birthYear: 1995,
  city: SAMPLE_CITY,
  gym: null,
  goals: ['strength'],
  level: 'intermediate',
  styles: ['weights'],
  slots: [{ weekday: 0, part: 'morning' }],
  bio: '',
  photos: [samplePhoto('00000000-0000-4000-8000-0000000000f1')],
  findableBy: 'everyone',
  gender: null,
  genderLockedUntil: null,
};

export const SAMPLE_PARTNER: Person = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Maya',
  avatarUrl: null,
  readyToday: false,
  readyTodayUntil: null,
  former: false,
};
