import type { MapView, MapViewProps } from '@waymeter/mobile/src/platform/mapView';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { DeviceStore } from './deviceState';

export function createFakeMapView(device: DeviceStore): MapView {
  return function FakeMapView({ onTilesLoaded, onTilesFailed }: MapViewProps): null {
    const areTilesFailing = useStore(device, (state) => state.areTilesFailing);
    const reportTiles = areTilesFailing ? onTilesFailed : onTilesLoaded;
    useEffect(() => reportTiles(), [reportTiles]);
    return null;
  };
}
