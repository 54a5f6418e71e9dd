import type { MouseEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@repfellow/app/src/components/ui';
import type { GymMapProps } from '@repfellow/app/src/services/map';
import { corners, palette, space } from '@repfellow/app/src/theme';

const PIXELS_PER_DEGREE = 5000;
const STREET_OFFSETS = [
  -262, -218, -170, -131, -84, -46, 18, 57, 108, 146, 197, 240,
];
const STREETS = STREET_OFFSETS.map(
  (at) => `M${at} -300V300M-300 ${at}H300`
).join('');

/** A drawn street plan in place of Google's, so that the preview calls no outside host. */
export function SketchGymMap({
  label,
  center,
  pin,
  onPlacePin,
}: GymMapProps): ReactElement {
  function place({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onPlacePin?.({
      lat: center.lat - (clientY - y - height / 2) / PIXELS_PER_DEGREE,
      lng: center.lng + (clientX - x - width / 2) / PIXELS_PER_DEGREE,
    });
  }

  return (
    <View style={styles.map}>
      <svg
        role="img"
        aria-label={label}
        width="100%"
        height="100%"
        cursor={onPlacePin && 'crosshair'}
        onClick={place}
      >
        <svg x="50%" y="50%" overflow="visible">
          <StreetPlan />
          {pin && (
            <PinMark
              x={(pin.lng - center.lng) * PIXELS_PER_DEGREE}
              y={(center.lat - pin.lat) * PIXELS_PER_DEGREE}
            />
          )}
        </svg>
      </svg>
      <AppText variant="caption" color="muted" style={styles.note}>
        Sketch · phones show the real map
      </AppText>
    </View>
  );
}

function StreetPlan(): ReactElement {
  return (
    <g transform="rotate(-14)" fill="none">
      <path
        d="M-131 -84h85v102h-85zM108 -46h89v64h-89z"
        fill={palette.goodTint}
      />
      <path d={STREETS} stroke={palette.line} strokeWidth={4} />
      <path
        d="M-300 20C-160 10-120 110 10 92S190 60 300 130"
        stroke={palette.background}
        strokeWidth={22}
      />
      <path
        d="M18 -300V300M-300 -84H-46L57 -46H300"
        stroke={palette.line}
        strokeWidth={10}
      />
    </g>
  );
}

function PinMark({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <g transform={`translate(${x} ${y})`} fill={palette.accent}>
      <circle r={18} opacity={0.2} />
      <path d="M0 0C-5-9-13-15-13-24a13 13 0 0 1 26 0C13-15 5-9 0 0z" />
      <circle cy={-24} r={5} fill={palette.onAccent} />
    </g>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: palette.raised },
  note: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.pill,
    backgroundColor: palette.glass,
    pointerEvents: 'none',
  },
});
