import { type ReactElement, useEffect, useState } from 'react';

import { TopBar } from '../../components/layout';
import { AudienceRow } from '../../components/profile/AudienceRow';
import { PhotoAlbum } from '../../components/profile/PhotoAlbum';
import { Panel } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { services } from '../../services';
import { rememberMe, useMe } from '../../store/me';
import {
  closeOnboarding,
  holdOnboardingOpen,
  leaveStage,
} from '../../store/onboarding';
import { useUploads } from '../../store/photos';
import { NotificationsSheet } from './NotificationsSheet';

export function PhotosStage(): ReactElement {
  const me = useMe();
  const hasPhoto = me.photos.some(({ kind }) => kind === 'profile');
  const onItsWay = useUploads().some(({ kind }) => kind === 'profile');
  const missing = onItsWay
    ? 'Your profile photo isn’t uploaded yet.'
    : 'Add a profile photo first.';
  const [tried, setTried] = useState(false);
  useEffect(holdOnboardingOpen, []);

  const finish = useAttempt(async () => {
    setTried(true);
    if (!hasPhoto) return;
    if (!me.profileComplete) rememberMe(await services().api.getMe());
    closeOnboarding();
  });

  return (
    <PhotoAlbum
      header={<TopBar title="Photos" onBack={() => leaveStage('photos', -1)} />}
      action={{ label: 'Find partners', ...finish }}
      problem={tried && !hasPhoto ? missing : undefined}
    >
      <Panel rows>
        <AudienceRow />
      </Panel>
      <NotificationsSheet />
    </PhotoAlbum>
  );
}
