import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '../../frontend/src/context/ThemeContext';
import { NativeSessionMap } from '../../frontend/src/device/map/NativeSessionMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const CENTER = { lat: 60, lng: 10 };
const PIN = { id: 'venue', coordinates: CENTER, sport: 'padel', label: 'Mill Park', isSelected: false };

function buildMap(props) {
  return <NativeSessionMap area={{ center: { ...CENTER }, radiusKm: 11.1 }} pins={[PIN]} {...props} />;
}

function renderMap(props) {
  render(buildMap(props), { wrapper: ThemeProvider });
  return screen.findByTestId('map');
}

it('spans twice as many degrees of longitude as of latitude at 60 degrees north', async () => {
  const { latitudeDelta, longitudeDelta } = (await renderMap()).props.initialRegion;

  expect([latitudeDelta, longitudeDelta]).toEqual([expect.closeTo(0.2), expect.closeTo(0.4)]);
});

it('reports the id of a pressed pin', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('Mill Park'));

  expect(onPinPress).toHaveBeenCalledWith('venue');
});

it.each([
  ['press', [[{ lat: 1, lng: 2 }]]],
  ['marker-press', []],
])('turns the map event "%s" into the onMapPress calls %j', async (action, expectedCalls) => {
  const onMapPress = jest.fn();

  fireEvent.press(await renderMap({ onMapPress }), {
    nativeEvent: { action, coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onMapPress.mock.calls).toEqual(expectedCalls);
});

it('keeps the pan and zoom while the values of the area stay the same', async () => {
  await renderMap();
  mockAnimateToRegion.mockClear();

  screen.rerender(buildMap({ pins: [] }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('moves to a new area', async () => {
  await renderMap();

  screen.rerender(buildMap({ area: { center: { lat: 5, lng: 6 }, radiusKm: 1 } }));

  expect(mockAnimateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 5, longitude: 6 }),
  );
});
