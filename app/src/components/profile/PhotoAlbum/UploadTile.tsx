import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';

import { hideToast } from '../../../services/toasts';
import { dropUploads, sendUpload, type Upload } from '../../../store/photos';
import { palette, space } from '../../../theme';
import { AppText, Icon, StepBar, Tappable } from '../../ui';
import { TileFrame } from './TileFrame';

const PROGRESS_STEPS = 5;

export function UploadTile({ upload }: { upload: Upload }): ReactElement {
  const preview = (
    <Image
      alt=""
      accessibilityLabel=""
      source={upload.photo}
      style={[StyleSheet.absoluteFill, styles.preview]}
    />
  );

  function retry(): void {
    hideToast();
    void sendUpload(upload.id);
  }

  function discard(): void {
    hideToast();
    dropUploads(upload.id);
  }

  return upload.failed ? (
    <TileFrame
      corner={{
        icon: 'close',
        label: 'Discard upload',
        onPress: discard,
      }}
      style={[styles.tile, styles.failed]}
    >
      {preview}
      <Tappable onPress={retry} style={[styles.content, styles.retry]}>
        <Icon name="refresh" size={24} color="error" />
        <AppText variant="small" color="error" center tight>
          Retry upload
        </AppText>
      </Tappable>
    </TileFrame>
  ) : (
    <TileFrame style={styles.tile}>
      {preview}
      <View style={styles.content}>
        <AppText variant="small" center numberOfLines={1} adjustsFontSizeToFit>
          Uploading
        </AppText>
        <StepBar
          label="Uploading"
          filled={1 + Math.floor(upload.progress * (PROGRESS_STEPS - 1))}
          total={PROGRESS_STEPS}
        />
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: palette.card },
  failed: { borderWidth: 1, borderColor: palette.error },
  preview: { opacity: 0.08 },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
  },
  retry: { alignItems: 'center', paddingTop: space.lg },
});
