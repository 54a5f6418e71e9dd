import {
  isRefusal,
  type Me,
  type Photo,
  type PhotoKind,
} from '@repfellow/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { services } from '../services';
import type { LocalPhoto } from '../services/media';
import { showFailure } from '../services/toasts';
import { useLogin } from './login';
import { useMe } from './me';
import { queryClient, refreshLists } from './queries';

export interface Upload {
  /** The id that the photo will have, so that a retry can't add it twice. */
  id: string;
  kind: PhotoKind;
  replaces?: string;
  photo: LocalPhoto;
  /** From 0 to 1. */
  progress: number;
  failed: boolean;
}

// Uploads outlive the screen that started them, but not the login.
const useOutgoing = create(() => ({ uploads: [] as Upload[] }));
useLogin.subscribe(() => useOutgoing.setState({ uploads: [] }));

/** The photos that the server doesn't have yet. */
export function useUploads(): Upload[] {
  const { photos } = useMe();
  return useOutgoing((state) => state.uploads).filter(
    (upload) => !photos.some(({ id }) => id === upload.id)
  );
}

export function startUpload(
  upload: Pick<Upload, 'kind' | 'replaces' | 'photo'>
): void {
  const id = randomUUID();
  useOutgoing.setState(({ uploads }) => ({
    uploads: [...uploads, { ...upload, id, progress: 0, failed: false }],
  }));
  void sendUpload(id);
}

export async function sendUpload(id: string): Promise<void> {
  const upload = findUpload(id);
  if (!upload) return;

  const { photo, kind, replaces } = upload;
  updateUpload(id, { progress: 0, failed: false });
  try {
    const stored = await services().media.upload(
      photo,
      { id, kind, replaces },
      (progress) => updateUpload(id, { progress })
    );
    if (findUpload(id))
      changePhotos((photos) => withPhoto(photos, stored, replaces));
    dropUploads(id, replaces);
  } catch (error) {
    updateUpload(id, { failed: true });
    if (findUpload(id)) showFailure(error, () => void sendUpload(id));
  }
}

export function dropUploads(...ids: (string | undefined)[]): void {
  useOutgoing.setState(({ uploads }) => ({
    uploads: uploads.filter(({ id }) => !ids.includes(id)),
  }));
}

export async function deletePhoto(id: string): Promise<void> {
  try {
    await services().api.deletePhoto({ id });
  } catch (error) {
    // An earlier try got through, or another phone was first.
    if (!isRefusal(error, 'not_found')) throw error;
  }
  dropUploads(id);
  changePhotos((photos) => photos.filter((photo) => photo.id !== id));
}

export async function orderPhotos(
  kind: PhotoKind,
  ordered: Photo[]
): Promise<void> {
  await services().api.orderPhotos({ kind, ids: ordered.map(({ id }) => id) });
  changePhotos((photos) => [
    ...ordered,
    ...photos.filter((photo) => photo.kind !== kind),
  ]);
}

function findUpload(id: string): Upload | undefined {
  return useOutgoing.getState().uploads.find((upload) => upload.id === id);
}

function updateUpload(id: string, changes: Partial<Upload>): void {
  useOutgoing.setState(({ uploads }) => ({
    uploads: uploads.map((upload) =>
      upload.id === id ? { ...upload, ...changes } : upload
    ),
  }));
}

function withPhoto(photos: Photo[], added: Photo, replaces?: string): Photo[] {
  const place = photos.find(({ id }) => id === added.id || id === replaces);
  return place
    ? photos.map((photo) => (photo === place ? added : photo))
    : [...photos, added];
}

/** Shows a change that the server has agreed to, without waiting to fetch it back. */
function changePhotos(change: (photos: Photo[]) => Photo[]): void {
  queryClient.setQueryData<Me>(
    ['me'],
    (me) => me && { ...me, photos: change(me.photos) }
  );
  void refreshLists('me', 'members');
}
