import type { ComponentType, ReactElement } from 'react';
import type { Coordinate } from '../tracking/geodesy';
import type { Size } from '../units/size';

/** A view of the Web Mercator projection with north up. */
export interface MapCamera {
  center: Coordinate;
  /** The degrees of longitude across the map's width. */
  lonSpanDeg: number;
}

/** A polyline that does not cross longitude 180. */
export interface MapLine {
  coordinates: Coordinate[];
  isDotted: boolean;
}

export interface MapMarker {
  kind: 'start' | 'end' | 'position' | 'selection';
  coordinate: Coordinate;
}

/** What the map with tiles and the grid both draw. */
export interface MapContentProps {
  /** The size of the parent, which is never empty. */
  size: Size;
  camera: MapCamera;
  lines: MapLine[];
  /** At most one of each kind. A later marker covers an earlier one. */
  markers: MapMarker[];
  routeColor: string;
  routeWidth: number;
  renderMarker(kind: MapMarker['kind']): ReactElement;
  /** Called from the start of a pan or zoom to its end. */
  onUserMove(camera: MapCamera): void;
}

export interface MapViewProps extends MapContentProps {
  /** True while `camera` is the result of `onUserMove`, which the map must not apply again. */
  isUserCamera: boolean;
  onTilesLoaded(): void;
  onTilesFailed(): void;
}

/** A map with tiles that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
