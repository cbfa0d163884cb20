import type { Coordinates } from '@treadcast/common';
import { AppText } from '@treadcast/mobile/src/components/common/AppText';
import { VerdictMarker } from '@treadcast/mobile/src/components/network/VerdictMarker';
import type { NetworkMapProps } from '@treadcast/mobile/src/services/map/types';
import { useTheme } from '@treadcast/mobile/src/styles/theme';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

const MARKER_SIZE = 28;

/** Plots the markers on a plain background, with no tiles, panning or zoom. */
export function FakeNetworkMap({
  region,
  markers,
  selectedLocation,
  onMarkerPress,
  onLocationSelect,
}: NetworkMapProps) {
  const { tw, colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });

  function buildMarkerStyle({ lat, lon }: Coordinates) {
    return tw.style('absolute', {
      left: (0.5 + (lon - region.lon) / region.lonSpan) * width - MARKER_SIZE / 2,
      top: (0.5 - (lat - region.lat) / region.latSpan) * height - MARKER_SIZE / 2,
    });
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    onLocationSelect({
      lat: region.lat + (0.5 - locationY / height) * region.latSpan,
      lon: region.lon + (locationX / width - 0.5) * region.lonSpan,
    });
  }

  return (
    <View style={tw`flex-1 bg-selected`} onLayout={event => setSize(event.nativeEvent.layout)}>
      <AppText variant="caption" style={tw`absolute bottom-1 left-3`}>
        Preview map
      </AppText>
      <View
        style={tw`absolute inset-0`}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      />
      {markers.map(({ network, verdict }) => (
        <Pressable
          key={network.id}
          onPress={() => onMarkerPress(network.id)}
          style={buildMarkerStyle(network)}
          testID={`marker-${network.id}`}
        >
          <VerdictMarker verdict={verdict} />
        </Pressable>
      ))}
      {selectedLocation && (
        <View style={buildMarkerStyle(selectedLocation)}>
          <MapPin size={MARKER_SIZE} color={colors.foreground} />
        </View>
      )}
    </View>
  );
}
