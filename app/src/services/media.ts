import type { Photo, RouteInput } from '@repfellow/contract';

/** A JPEG on this device, already within the upload limits. */
export interface LocalPhoto {
  uri: string;
}

export interface MediaService {
  upload(
    photo: LocalPhoto,
    fields: RouteInput<'uploadPhoto'>,
    onProgress: (fraction: number) => void
  ): Promise<Photo>;
  /** How an image view loads a photo's path. */
  sourceOf(path: string): { uri: string; headers?: Record<string, string> };
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<LocalPhoto | 'cancelled' | 'denied'>;
  openSettings(): Promise<void>;
}
