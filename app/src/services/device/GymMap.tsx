import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import type { Pin } from '@repfellow/contract';

import { settings } from '../../config/settings';
import { palette } from '../../theme';
import type { GymMapProps, GymMapView } from '../map';

const STREETS_DEGREES = 0.006;
const TOWN_DEGREES = 0.06;

function toLatLng({ lat, lng }: Pin): LatLng {
  return { latitude: lat, longitude: lng };
}

function GoogleGymMap({
  label,
  center,
  pin,
  onPlacePin,
}: GymMapProps): ReactElement {
  const span = pin ? STREETS_DEGREES : TOWN_DEGREES;

  function place({
    nativeEvent: { coordinate },
  }: {
    nativeEvent: { coordinate: LatLng };
  }): void {
    onPlacePin?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.fill, !onPlacePin && styles.still]}
    >
      <MapView
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle="dark"
        initialRegion={{
          ...toLatLng(pin ?? center),
          latitudeDelta: span,
          longitudeDelta: span,
        }}
        liteMode={!onPlacePin}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onPress={place}
        // A tap on a label, such as the gym's own, arrives here instead.
        onPoiClick={place}
        style={styles.fill}
      >
        {pin && <Marker coordinate={toLatLng(pin)} pinColor={palette.accent} />}
      </MapView>
    </View>
  );
}

/** Google's map stops the app if it is drawn without a key. */
export function phoneGymMap(): GymMapView | null {
  return Platform.select(settings.hasMapKey) ? GoogleGymMap : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A swipe that starts on it scrolls the screen.
  still: { pointerEvents: 'none' },
});
