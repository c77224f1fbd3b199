import type { ComponentType } from 'react';
import type { Coordinate } from '../tracking/geodesy';

export interface MapRegion {
  center: Coordinate;
  latSpanDeg: number;
  lonSpanDeg: number;
}

/** A polyline that does not cross longitude 180. */
export interface MapLine {
  coordinates: Coordinate[];
  isDotted: boolean;
}

export interface MapMarker {
  kind: 'start' | 'position' | 'selection';
  coordinate: Coordinate;
}

export interface MapViewProps {
  /** The camera moves to each new region. Null leaves it where the user put it. */
  region: MapRegion | null;
  lines: MapLine[];
  markers: MapMarker[];
  routeColor: string;
  isInteractive: boolean;
  onTilesLoaded(): void;
  /** Called when the map knows that it cannot show tiles, such as on Android without a key. */
  onTilesFailed(): void;
  onUserPan(): void;
}

/** A map with tiles that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
