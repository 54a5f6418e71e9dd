import { useState } from 'react';
import type { Photo, PhotoKind } from '@repfellow/contract';

import { type Attempt, useAttempt } from '../../../hooks/useAttempt';
import { useMe } from '../../../store/me';
import {
  deletePhoto,
  orderPhotos,
  startUpload,
  type Upload,
  useUploads,
} from '../../../store/photos';
import { confirm, type MenuEntry, showMenu } from '../../../store/prompts';
import { askForPhoto } from './askForPhoto';

/** With both, the upload is replacing the photo. With neither, it is the tile that adds one. */
export interface Tile {
  key: string;
  photo?: Photo;
  upload?: Upload;
}

interface Shelf {
  tiles: Tile[];
  add: Attempt<[replaces?: string]>;
  reorder: Attempt<[Photo[]]>;
  openMenu: (photo: Photo, name: string) => void;
}

export function usePhotoShelf(kind: PhotoKind, hasRoom: boolean): Shelf {
  const stored = useMe().photos.filter((photo) => photo.kind === kind);
  const uploads = useUploads().filter((upload) => upload.kind === kind);
  // A dropped photo stays put while the order is saved, and slides back if that fails.
  const [unsavedOrder, setUnsavedOrder] = useState<Photo[]>();
  const photos = unsavedOrder ?? stored;

  const remove = useAttempt(deletePhoto);
  const add = useAttempt(async (replaces?: string) => {
    const photo = await askForPhoto(
      replaces ? 'Replace this photo' : `Add a ${kind} photo`
    );
    if (photo) startUpload({ kind, photo, replaces });
  });
  const reorder = useAttempt((ordered: Photo[]) => {
    setUnsavedOrder(ordered);
    return orderPhotos(kind, ordered).finally(() => setUnsavedOrder(undefined));
  });

  async function askToDelete(photo: Photo): Promise<void> {
    if (
      await confirm({
        title: 'Delete this photo?',
        action: 'Delete photo',
        dismiss: 'Keep it',
      })
    )
      await remove.run(photo.id);
  }

  function openMenu(photo: Photo, name: string): void {
    const position = photos.findIndex(({ id }) => id === photo.id);
    const others = photos.filter(({ id }) => id !== photo.id);
    const move = (label: string, to: number): MenuEntry => ({
      label,
      onPress: () =>
        reorder.run([...others.slice(0, to), photo, ...others.slice(to)]),
    });
    const isProfile = kind === 'profile';

    const entries: (MenuEntry | false)[] = [
      position > 0 && move(isProfile ? 'Make main photo' : 'Move first', 0),
      position > 1 && move('Move earlier', position - 1),
      position < others.length && move('Move later', position + 1),
      { label: 'Replace', onPress: () => add.run(photo.id) },
      (!isProfile || others.length > 0) && {
        label: 'Delete',
        kind: 'danger',
        onPress: () => askToDelete(photo),
      },
    ];
    void showMenu(
      name,
      entries.filter((entry) => entry !== false)
    );
  }

  const tiles = tilesOf(photos, uploads);
  return {
    tiles: hasRoom ? [...tiles, { key: 'add' }] : tiles,
    add,
    reorder,
    openMenu,
  };
}

function tilesOf(photos: Photo[], uploads: Upload[]): Tile[] {
  const placed = photos.map((photo) => ({
    key: photo.id,
    photo,
    upload: uploads.find(({ replaces }) => replaces === photo.id),
  }));
  const added = uploads
    .filter((upload) => !placed.some((tile) => tile.upload === upload))
    .map((upload) => ({ key: upload.id, upload }));
  return [...placed, ...added];
}
