import type { ReactElement } from 'react';
import { LIMITS, PHOTO_KINDS } from '@repfellow/contract';

import { useMe } from '../../store/me';
import { useUploads } from '../../store/photos';
import { StepFrame, type StepFrameProps } from '../layout';
import { PhotoShelf } from './PhotoAlbum/PhotoShelf';

type Props = Omit<StepFrameProps, 'title' | 'lead'>;

/** The Photos page, of onboarding and of Me. Each change is saved as it is made. */
export function PhotoAlbum({ children, ...frame }: Props): ReactElement {
  const { photos } = useMe();
  const adding = useUploads().filter(({ replaces }) => !replaces);
  const used = photos.length + adding.length;
  const advice = photos.some(({ kind }) => kind === 'profile')
    ? 'Tap a photo to change it, or hold and drag to reorder.'
    : 'Add at least one profile photo, so partners can spot you at the gym.';

  return (
    <StepFrame
      title="Show who you are"
      lead={`${advice} ${used} of ${LIMITS.photos} used.`}
      {...frame}
    >
      {PHOTO_KINDS.map((kind) => (
        <PhotoShelf key={kind} kind={kind} hasRoom={used < LIMITS.photos} />
      ))}
      {children}
    </StepFrame>
  );
}
