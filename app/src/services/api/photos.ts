import { Photo, ROUTES } from '@repfellow/contract';

import type { LocalPhoto, MediaService } from '../media';
import { callServer } from './http';
import { bearerHeader } from './link';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Turns a photo into what this platform's `FormData` takes as a file. */
export type ToFormFile = (photo: LocalPhoto) => Promise<Blob>;

export function httpMedia(
  serverUrl: string,
  toFormFile: ToFormFile
): MediaService {
  return {
    async upload(photo, fields, onProgress) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields))
        if (value) form.append(name, value);
      form.append('file', await toFormFile(photo));

      const { method, path } = ROUTES.uploadPhoto;
      return Photo.parse(
        await callServer(serverUrl, {
          method,
          url: path,
          data: form,
          headers: { 'content-type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        })
      );
    },
    sourceOf: (path) => ({ uri: serverUrl + path, headers: bearerHeader() }),
  };
}
