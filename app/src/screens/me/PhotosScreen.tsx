import type { ReactElement } from 'react';

import { TopBar } from '../../components/layout';
import { PhotoAlbum } from '../../components/profile/PhotoAlbum';
import type { MemberScreenProps } from '../../navigation/routes';

export function PhotosScreen({
  navigation,
}: MemberScreenProps<'Photos'>): ReactElement {
  return (
    <PhotoAlbum
      header={<TopBar title="Photos" />}
      action={{ label: 'Done', run: navigation.goBack }}
    />
  );
}
