import type { Coordinates, Network, Verdict } from '@treadcast/common';

export interface MapMarker {
  network: Network;
  verdict: Verdict | null;
}

export interface MapRegion extends Coordinates {
  latSpan: number;
  lonSpan: number;
}

export interface NetworkMapProps {
  region: MapRegion;
  markers: MapMarker[];
  selectedLocation: Coordinates | null;
  onMarkerPress(networkId: string): void;
  onLocationSelect(location: Coordinates): void;
}
