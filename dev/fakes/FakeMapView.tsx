import { ThemedText } from '@waymeter/mobile/src/components/ThemedText';
import { createProjection } from '@waymeter/mobile/src/map/camera';
import { RouteCanvas } from '@waymeter/mobile/src/map/RouteCanvas';
import type { MapView, MapViewProps } from '@waymeter/mobile/src/platform/mapView';
import { SPACING } from '@waymeter/mobile/src/theme/tokens';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import type { DeviceStore } from './deviceState';

const LIGHT_PALETTE = { land: '#ECEFEA', park: '#D5E8CF', water: '#C8E0EE', road: '#FFFFFF' };
const DARK_PALETTE = { land: '#1B2528', park: '#1C3229', water: '#16303F', road: '#2F3E42' };

/** An invented town on a square tile that repeats without a seam. */
const TILE_SIZE = 300;
const PARKS_PATH = 'M150,40H205V110H150ZM40,200H95V255H40Z';
const RIVER_PATH = 'M0,170C60,170 90,140 150,150S240,170 300,170';
const MAIN_ROADS_PATH = 'M95,0V300M0,110H300';
const STREETS_PATH =
  'M40,0V110M40,200V300M150,0V110M150,200V300M205,40V255M260,0V300' +
  'M0,40H300M0,75H95M205,75H300M0,200H300M0,255H300';

function FakeTiles({ camera, size }: Pick<MapViewProps, 'camera' | 'size'>): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const patternId = useId();
  const [tileOrigin] = useState(camera.center);
  // As real tiles do, a tile grows with the zoom until the next level replaces it.
  const zoomLevel = Math.log2(size.width / camera.lonSpanDeg);
  const tileWidth = TILE_SIZE * 2 ** (zoomLevel - Math.round(zoomLevel));
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          {...createProjection(camera, size)(tileOrigin)}
          width={tileWidth}
          height={tileWidth}
          viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}
        >
          <Path d={PARKS_PATH} fill={palette.park} />
          <Path d={RIVER_PATH} fill="none" stroke={palette.water} strokeWidth={14} />
          <Path d={STREETS_PATH} stroke={palette.road} strokeWidth={2} />
          <Path d={MAIN_ROADS_PATH} stroke={palette.road} strokeWidth={5} />
        </Pattern>
      </Defs>
      <Rect {...size} fill={palette.land} />
      <Rect {...size} fill={`url(#${patternId})`} />
    </>
  );
}

/** Draws the route over invented streets, and reports a failure while `areTilesFailing` is set. */
export function createFakeMapView(device: DeviceStore): MapView {
  return function FakeMapView(props: MapViewProps): ReactElement {
    const { camera, size, onTilesLoaded, onTilesFailed } = props;
    const areTilesFailing = useStore(device, (state) => state.areTilesFailing);

    useEffect(() => {
      if (areTilesFailing) onTilesFailed();
      else onTilesLoaded();
    }, [areTilesFailing, onTilesFailed, onTilesLoaded]);

    return (
      <View testID="map-tiles" style={StyleSheet.absoluteFill}>
        {!areTilesFailing && (
          <RouteCanvas {...props}>
            <FakeTiles camera={camera} size={size} />
          </RouteCanvas>
        )}
        <ThemedText variant="caption" color="secondaryText" style={styles.attribution}>
          Simulated map
        </ThemedText>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: SPACING.lg, bottom: SPACING.sm },
});
