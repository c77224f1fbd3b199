import { act, render, screen } from '@testing-library/react-native';
import { ExpoMapView } from '@waymeter/mobile/src/platform/expo/ExpoMapView';
import Constants from 'expo-constants';
import { Platform, Text } from 'react-native';
import { describePlatform } from './platformTests';

const mockMoveCamera = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        animateCamera: (camera) => mockMoveCamera({ ...camera.center, zoom: camera.zoom }),
        animateToRegion: (region) => mockMoveCamera(region),
      }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const LOADED_EVENT = Platform.OS === 'android' ? 'onMapLoaded' : 'onMapReady';
const KIEL = { lat: 54, lon: 10 };
const CAMERA = { center: KIEL, lonSpanDeg: 360 / 1024 };
const NEXT_CAMERA = { ...CAMERA, center: { lat: 55, lon: 11 } };

async function renderMap(overrides = {}) {
  const props = {
    size: { width: 512, height: 300 },
    camera: CAMERA,
    isUserCamera: false,
    lines: [],
    markers: [],
    routeColor: '#0F766E',
    routeWidth: 4,
    renderMarker: (kind) => <Text>{kind}</Text>,
    onTilesLoaded: jest.fn(),
    onTilesFailed: jest.fn(),
    onUserMove: jest.fn(),
    ...overrides,
  };
  await render(<ExpoMapView {...props} />);
  return {
    ...props,
    setProps: (changes) => screen.rerender(<ExpoMapView {...props} {...changes} />),
  };
}

function emitEvent(name, ...args) {
  return act(async () => screen.getByTestId('map').props[name]?.(...args));
}

beforeEach(() => {
  mockMoveCamera.mockClear();
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
});

test('gives only a dotted line a dash pattern', async () => {
  const coordinates = [KIEL, NEXT_CAMERA.center];
  await renderMap({ lines: [false, true].map((isDotted) => ({ coordinates, isDotted })) });
  const patterns = screen.getAllByTestId('polyline').map(({ props }) => props.lineDashPattern);
  expect(patterns).toEqual([undefined, expect.any(Array)]);
});

test('draws a marker at its coordinate', async () => {
  await renderMap({ markers: [{ kind: 'start', coordinate: KIEL }] });
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', { latitude: 54, longitude: 10 });
  expect(screen.getByTestId('marker')).toHaveTextContent('start');
});

test('holds the camera until the map has loaded', async () => {
  const map = await renderMap();
  await map.setProps({ camera: NEXT_CAMERA });
  expect(mockMoveCamera).not.toHaveBeenCalled();

  await emitEvent(LOADED_EVENT);

  expect(mockMoveCamera.mock.calls).toMatchObject([[{ latitude: 55, longitude: 11 }]]);
});

test('does not apply the camera of its own gesture again', async () => {
  const map = await renderMap();
  await emitEvent(LOADED_EVENT);
  mockMoveCamera.mockClear();

  await map.setProps({ camera: NEXT_CAMERA, isUserCamera: true });

  expect(mockMoveCamera).not.toHaveBeenCalled();
});

test('takes over a camera that the user moved on the grid', async () => {
  const map = await renderMap();
  await map.setProps({ camera: NEXT_CAMERA, isUserCamera: true });
  await emitEvent(LOADED_EVENT);
  expect(mockMoveCamera.mock.calls).toMatchObject([[{ latitude: 55, longitude: 11 }]]);
});

test.each([
  ['onPanDrag', []],
  ['onDoublePress', []],
  ['onRegionChangeStart', [{}, { isGesture: true }]],
])('reports %s as a move by the user', async (eventName, args) => {
  const map = await renderMap();
  await emitEvent(eventName, ...args);
  expect(map.onUserMove).toHaveBeenCalledWith(CAMERA);
});

test('does not report its own animation as a move by the user', async () => {
  const map = await renderMap();
  await emitEvent('onRegionChangeStart', {}, { isGesture: false });
  await emitEvent('onRegionChangeComplete', {}, { isGesture: false });
  expect(map.onUserMove).not.toHaveBeenCalled();
});

test.each([2, -358])(
  'reports a gesture that ends with longitudeDelta %i as a span of 2',
  async (longitudeDelta) => {
    const map = await renderMap({ isUserCamera: true });
    await emitEvent('onRegionChangeComplete', { latitude: -17, longitude: 179.5, longitudeDelta });
    expect(map.onUserMove).toHaveBeenCalledWith({
      center: { lat: -17, lon: 179.5 },
      lonSpanDeg: 2,
    });
  },
);

describePlatform('android', () => {
  test("opens Google's map at the zoom level of the span", async () => {
    await renderMap();
    expect(screen.getByTestId('map').props).toMatchObject({
      provider: 'google',
      initialCamera: { zoom: 11 },
    });
  });

  test('never mounts the map without a key', async () => {
    Constants.expoConfig.extra.hasGoogleMapsKey = false;
    const map = await renderMap();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(map.onTilesFailed).toHaveBeenCalled();
  });

  test('does not take a ready map for loaded tiles', async () => {
    const map = await renderMap();
    await emitEvent('onMapReady');
    expect(map.onTilesLoaded).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  test("opens Apple's map without a key", async () => {
    Constants.expoConfig.extra.hasGoogleMapsKey = false;
    await renderMap();
    const { provider, initialRegion } = screen.getByTestId('map').props;
    expect(provider).toBeUndefined();
    expect(initialRegion.longitudeDelta).toBe(CAMERA.lonSpanDeg);
  });

  test('reports loaded tiles when the map is ready, because no other event follows', async () => {
    const map = await renderMap();
    await emitEvent('onMapReady');
    expect(map.onTilesLoaded).toHaveBeenCalled();
  });
});
