import { fireEvent, render, screen } from '@testing-library/react-native';
import { GoogleNetworkMap } from '../src/services/map/GoogleNetworkMap';
import { fitMapRegion } from '../src/utils/mapRegion';
import { buildNetwork } from './support/builders';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  PROVIDER_GOOGLE: 'google',
}));

const COORDINATE = { latitude: 35, longitude: -82 };

function renderMap(network = buildNetwork()) {
  const handlers = { onMarkerPress: jest.fn(), onLocationSelect: jest.fn() };
  render(
    <GoogleNetworkMap
      region={fitMapRegion([network])}
      markers={[{ network, verdict: 'SOFT' }]}
      selectedLocation={null}
      {...handlers}
    />,
  );
  return handlers;
}

test('starts a Google map centered on the networks', () => {
  renderMap();
  expect(screen.root.props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 35.5, longitude: -82.6 },
  });
});

test('a marker press reports its network', () => {
  const { onMarkerPress } = renderMap();
  fireEvent.press(screen.getByLabelText('Bent Creek, SOFT'));
  expect(onMarkerPress).toHaveBeenCalledWith('bent-creek');
});

test('a map press selects a location', () => {
  const { onLocationSelect } = renderMap();
  fireEvent.press(screen.root, { nativeEvent: { coordinate: COORDINATE } });
  expect(onLocationSelect).toHaveBeenCalledWith({ lat: 35, lon: -82 });
});

test('a marker press that bubbles to the map selects no location', () => {
  const { onLocationSelect } = renderMap();
  fireEvent.press(screen.root, { nativeEvent: { action: 'marker-press', coordinate: COORDINATE } });
  expect(onLocationSelect).not.toHaveBeenCalled();
});

test('draws a boundary from GeoJSON positions, which have the longitude first', () => {
  const ring = [
    [-82, 35],
    [-83, 35],
    [-83, 36],
    [-82, 35],
  ];
  renderMap(buildNetwork({ boundary: { type: 'Polygon', coordinates: [ring] } }));
  expect(screen.UNSAFE_getByType('Polygon').props.coordinates[0]).toEqual(COORDINATE);
});
