import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';
import { LIMITS, type PhotoKind } from '@repfellow/contract';

import { space } from '../../../theme';
import { AppText, Column, SectionName } from '../../ui';
import { AddTile } from './AddTile';
import { PhotoTile } from './PhotoTile';
import { UploadTile } from './UploadTile';
import { type Tile, usePhotoShelf } from './usePhotoShelf';

const KIND_NAMES: Record<PhotoKind, string> = {
  profile: 'Profile photo',
  gym: 'Gym photo',
};

interface Props {
  kind: PhotoKind;
  hasRoom: boolean;
}

/** The photos of one kind, with those on their way and the tile that adds one. */
export function PhotoShelf({ kind, hasRoom }: Props): ReactElement {
  const { tiles, add, reorder, openMenu } = usePhotoShelf(kind, hasRoom);

  function drawTile({ photo, upload }: Tile, position: number): ReactElement {
    if (upload) return <UploadTile upload={upload} />;
    if (!photo)
      return (
        <AddTile
          label={`Add a ${kind} photo`}
          busy={add.busy}
          onPress={() => void add.run()}
        />
      );

    const name = `${KIND_NAMES[kind]} ${position + 1}`;
    return (
      <PhotoTile
        photo={photo}
        name={name}
        main={kind === 'profile' && position === 0}
        onPress={() => openMenu(photo, name)}
      />
    );
  }

  return (
    <Column gap="sm">
      <SectionName>{KIND_NAMES[kind]}s</SectionName>
      {tiles.length === 0 ? (
        <AppText variant="small" color="muted">
          You have {LIMITS.photos} photos. Delete one to add a {kind} photo.
        </AppText>
      ) : (
        <Sortable.Grid
          customHandle
          columns={3}
          rowGap={space.sm}
          columnGap={space.sm}
          data={tiles}
          sortEnabled={!reorder.busy}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex)
              void reorder.run(data.flatMap(({ photo }) => photo ?? []));
          }}
          renderItem={({ item, index }) => (
            <Sortable.Handle
              mode={item.photo && !item.upload ? 'draggable' : 'fixed-order'}
            >
              {drawTile(item, index)}
            </Sortable.Handle>
          )}
        />
      )}
    </Column>
  );
}
