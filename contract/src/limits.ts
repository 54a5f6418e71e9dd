/** Text lengths count Unicode code points. */
export const LIMITS = {
  displayName: { min: 2, max: 30 },
  password: { min: 8, max: 128 },
  codeMinutes: 10,
  codeTries: 5,
  age: { min: 18, max: 120 },
  goals: 3,
  styles: 5,
  bio: 300,
  genderChangeDays: 30,

  photos: 6,
  photoBytes: 2 * 1024 * 1024,
  photoEdge: 1600,
  /** The server itself resizes a baseline JPEG of up to this size. */
  cameraJpegEdge: 4096,
  cardPhotoBytes: 100_000,

  placeQuery: 100,
  gymName: 100,
  gymAddress: 200,
  gymPinKm: 100,
  nearbyKm: 30,
  placesPage: 20,

  discoverPage: 20,
  skipDays: 14,

  requestNote: 140,
  requestsPerDay: 20,
  requestDays: 14,
  retryAfterDeclineDays: 30,
  retryAfterLapseDays: 7,

  message: 1000,
  messagePage: 50,

  durationMin: { min: 15, max: 240 },
  seriesWeeks: { min: 2, max: 26 },
  workoutType: 40,
  sessionNotes: 300,
  lateCancelHours: 2,
  doneHours: 48,

  reportText: 500,
  reportMessages: 20,
  reportersToHide: 3,

  devices: 10,

  jsonBodyBytes: 32 * 1024,
} as const;
