import type {
  LocalPhoto,
  MediaService,
} from '@repfellow/app/src/services/media';
import { Unreachable } from '@repfellow/app/src/utils/failures';
import type { Photo } from '@repfellow/contract';

import { samplePhoto } from './samples';

export interface MemoryMedia extends MediaService {
  /** What has been uploaded and not replaced, oldest first. */
  photos(): Photo[];
  /** While true, an upload breaks off halfway. */
  failing: boolean;
}

/** Keeps uploads in memory. */
export function memoryMedia(): MemoryMedia {
  const files = new Map<string, { photo: Photo; file: LocalPhoto }>();
  const media: MemoryMedia = {
    failing: false,
    photos: () => [...files.values()].map(({ photo }) => photo),
    async upload(file, { kind, id = file.uri, replaces }, onProgress) {
      onProgress(0.5);
      if (media.failing) throw new Unreachable('The upload broke off.');

      const photo = samplePhoto(id, kind);
      if (replaces) files.delete(replaces);
      files.set(id, { photo, file });
      onProgress(1);
      return photo;
    },
    sourceOf: (path) =>
      [...files.values()].find(({ photo }) => photo.url === path)?.file ?? {
        uri: path,
      },
  };
  return media;
}
