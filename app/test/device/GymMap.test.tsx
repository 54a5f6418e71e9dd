import { fireEvent, render, screen } from '@testing-library/react-native';

import { settings } from '../../src/config/settings';
import { phoneGymMap } from '../../src/services/device/GymMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));
jest.mock('../../src/config/settings', () => ({ settings: {} }));

const PIN = { lat: 51.5, lng: -0.1 };
const COORDINATE = { latitude: 51.5, longitude: -0.1 };

function draw(props) {
  settings.hasMapKey = { ios: true, android: false };
  const GymMap = phoneGymMap();
  render(<GymMap label="Map" center={PIN} {...props} />);
  return screen.UNSAFE_getByType('MapView');
}

test('there is no map without this platform’s key', () => {
  settings.hasMapKey = { ios: false, android: true };
  expect(phoneGymMap()).toBeNull();
});

test('a gym shows as a marker on a still Google map', () => {
  const map = draw({ pin: PIN });
  expect(map.props).toMatchObject({
    provider: 'google',
    liteMode: true,
    initialRegion: COORDINATE,
  });
  expect(map.props.showsUserLocation).toBeUndefined();
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual(
    COORDINATE
  );
});

test.each(['press', 'poiClick'])('a %s places the pin', (event) => {
  const onPlacePin = jest.fn();
  const map = draw({ pin: null, onPlacePin });
  expect(screen.UNSAFE_queryByType('Marker')).toBeNull();

  fireEvent(map, event, { nativeEvent: { coordinate: COORDINATE } });
  expect(onPlacePin).toHaveBeenCalledWith(PIN);
});
