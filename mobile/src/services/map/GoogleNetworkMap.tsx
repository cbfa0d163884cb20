import type { Boundary, Coordinates } from '@treadcast/common';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';
import { VerdictMarker } from '../../components/network/VerdictMarker';
import { getVerdictColor, useTheme } from '../../styles/theme';
import { formatVerdict } from '../../utils/formatNetwork';
import type { NetworkMapProps } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOUNDARY_FILL_ALPHA = '33';

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function BoundaryPolygon({ boundary, color }: { boundary: Boundary; color: string }) {
  const [outerRing = [], ...holes] = boundary.coordinates.map(ring =>
    ring.map(([lon, lat]) => toLatLng({ lat, lon })),
  );
  return (
    <Polygon
      coordinates={outerRing}
      holes={holes}
      strokeColor={color}
      strokeWidth={2}
      fillColor={color + BOUNDARY_FILL_ALPHA}
    />
  );
}

export function GoogleNetworkMap({
  region,
  markers,
  selectedLocation,
  onMarkerPress,
  onLocationSelect,
}: NetworkMapProps) {
  const { tw, colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat, lon, latSpan, lonSpan } = region;
  const mapRegion = useMemo(
    () => ({ latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan }),
    [lat, lon, latSpan, lonSpan],
  );

  // The `region` prop of MapView would undo the user's panning on each render.
  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateToRegion(mapRegion);
    }
  }, [isMapReady, mapRegion]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') {
      onLocationSelect({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={mapRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={handlePress}
      style={tw`flex-1`}
    >
      {markers.map(
        ({ network: { id, boundary }, verdict }) =>
          boundary && (
            <BoundaryPolygon key={id} boundary={boundary} color={getVerdictColor(verdict)} />
          ),
      )}
      {markers.map(({ network, verdict }) => (
        <Marker
          key={`${network.id}:${verdict}`}
          coordinate={toLatLng(network)}
          anchor={CENTER_ANCHOR}
          // Android stops tracking by itself, whereas iOS would redraw each marker on every frame.
          tracksViewChanges={Platform.OS === 'android'}
          accessibilityLabel={`${network.name}, ${formatVerdict(verdict)}`}
          onPress={() => onMarkerPress(network.id)}
        >
          <VerdictMarker verdict={verdict} />
        </Marker>
      ))}
      {selectedLocation && (
        <Marker
          coordinate={toLatLng(selectedLocation)}
          pinColor={colors.primary}
          title="Picked spot"
        />
      )}
    </MapView>
  );
}
