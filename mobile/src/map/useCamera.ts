import { useMemo, useState } from 'react';
import type { MapCamera, MapLine } from '../platform/mapView';
import type { Coordinate } from '../tracking/geodesy';
import type { Size } from '../units/size';
import { createCamera, createStreetCamera, fitCamera } from './camera';

type CameraMode =
  | { kind: 'wholeRoute' }
  | { kind: 'following'; lonSpanDeg?: number }
  | { kind: 'user'; camera: MapCamera };

export const WHOLE_ROUTE: CameraMode = { kind: 'wholeRoute' };
export const FOLLOWING: CameraMode = { kind: 'following' };

interface CameraSubject {
  lines: MapLine[];
  /** The current position, or where a finished route ends. */
  end: Coordinate;
  size: Size | null;
}

interface CameraControl {
  /** Null until the map has a size. */
  camera: MapCamera | null;
  modeKind: CameraMode['kind'];
  showWholeRoute(): void;
  /** Keeps the zoom that the user has chosen. */
  followPosition(): void;
  handleUserMove(camera: MapCamera): void;
}

function computeCamera(mode: CameraMode, { lines, end, size }: CameraSubject): MapCamera | null {
  if (!size) return null;
  switch (mode.kind) {
    case 'wholeRoute':
      return fitCamera([...lines.flatMap((line) => line.coordinates), end], size);
    case 'following':
      return mode.lonSpanDeg ? createCamera(end, mode.lonSpanDeg) : createStreetCamera(end, size);
    case 'user':
      return mode.camera;
  }
}

/** `defaultMode` applies until the user moves the map or chooses a mode. */
export function useCamera(
  defaultMode: CameraMode,
  { lines, end, size }: CameraSubject,
): CameraControl {
  const [chosenMode, setChosenMode] = useState<CameraMode | null>(null);
  const mode = chosenMode ?? defaultMode;
  const camera = useMemo(() => computeCamera(mode, { lines, end, size }), [mode, lines, end, size]);
  const lonSpanDeg = mode.kind === 'user' ? mode.camera.lonSpanDeg : undefined;
  return {
    camera,
    modeKind: mode.kind,
    showWholeRoute: () => setChosenMode(WHOLE_ROUTE),
    followPosition: () => setChosenMode({ kind: 'following', lonSpanDeg }),
    handleUserMove: (userCamera) => setChosenMode({ kind: 'user', camera: userCamera }),
  };
}
