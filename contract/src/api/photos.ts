import { z } from 'zod';

import { nothing, storableString, uuid } from '../fields';
import { LIMITS } from '../limits';
import { PHOTO_KINDS, PHOTO_SIZES } from '../vocabulary';
import type { RouteTable } from './route';

/** Each address is a path on this server, and needs the bearer header. */
export const Photo = z.object({
  id: z.string(),
  kind: z.enum(PHOTO_KINDS),
  url: z.string(),
  cardUrl: z.string(),
  avatarUrl: z.string(),
});
export type Photo = z.infer<typeof Photo>;

export const photoRoutes = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary:
      'Add a JPEG or PNG photo, or put it in the place of the one that it `replaces`. The same `id` again adds nothing.',
    rateLimit: 'uploads',
    multipart: true,
    input: z.object({
      kind: z.enum(PHOTO_KINDS),
      id: uuid.optional(),
      replaces: uuid.optional(),
    }),
    output: Photo,
  },
  getPhotoFile: {
    method: 'GET',
    path: '/photos/:id/:size',
    summary: 'A photo of someone I may see, or whose invite code I hold.',
    produces: 'image/jpeg',
    input: z.object({
      id: uuid,
      size: z.enum(PHOTO_SIZES),
      inviteCode: storableString().max(200).optional(),
    }),
    output: z.custom<Uint8Array>(),
  },
  orderPhotos: {
    method: 'PUT',
    path: '/photos/order',
    summary:
      'Order my photos of one kind. The first profile photo is the main one.',
    input: z.object({
      kind: z.enum(PHOTO_KINDS),
      ids: z.array(uuid).max(LIMITS.photos),
    }),
    output: nothing,
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete one of my photos, but not my last profile photo.',
    input: z.object({ id: uuid }),
    output: nothing,
  },
} satisfies RouteTable;
