import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PALETTES } from '../../../constants/palettes.js';
import { createMapView } from '../createMapView.jsx';
import { NativeMapRenderer } from '../NativeMapRenderer.jsx';

const mockMap = { getZoom: async () => 12, queryRenderedFeatures: jest.fn() };
const mockCamera = { easeTo: jest.fn(), jumpTo: jest.fn() };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createComponent = (testID, getHandle) =>
    function NativeComponent({ ref, ...props }) {
      // Like the package's components, this creates a new handle on every render.
      useImperativeHandle(ref, () => ({ ...getHandle() }));
      return <View testID={testID} {...props} />;
    };
  return {
    Map: createComponent('native-map', () => mockMap),
    Camera: createComponent('native-camera', () => mockCamera),
    GeoJSONSource: createComponent('native-source'),
    Images: createComponent('native-images'),
    Layer: createComponent('native-layer'),
  };
});

const RESOURCES = { tilesUrl: 'mbtiles:///tiles', glyphDirectoryUrl: 'file:///', pinImages: {} };
const SEOUL = { lat: 37.5665, lon: 126.978 };
const BUSAN_CAMERA = { center: { lat: 35.18, lon: 129.07 }, zoom: 13 };
const DEFAULT_PROPS = {
  camera: { center: SEOUL, zoom: 12 },
  markers: [{ ...SEOUL, id: 's-1', kind: 'school', count: 1, label: '가온학교' }],
  theme: { paletteName: 'light', isDark: false, colors: PALETTES.light },
  shouldAnimate: true,
};

const flushPromises = () => act(async () => {});

function createNativeMapView(loadResources = async () => RESOURCES) {
  return createMapView({ Renderer: NativeMapRenderer, loadResources });
}

async function emitMapEvent(eventName, nativeEvent = null) {
  fireEvent(screen.getByTestId('native-map'), eventName, { nativeEvent });
  await flushPromises();
}

/** Resolves to a function that renders again with changed props. */
async function renderMap(props, MapView = createNativeMapView()) {
  render(<MapView {...DEFAULT_PROPS} {...props} />);
  await flushPromises();
  return (changes) => screen.rerender(<MapView {...DEFAULT_PROPS} {...props} {...changes} />);
}

async function renderLoadedMap(props) {
  const updateProps = await renderMap(props);
  await emitMapEvent('didFinishLoadingStyle');
  jest.clearAllMocks();
  return updateProps;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockMap.queryRenderedFeatures.mockResolvedValue([]);
});

describe('camera', () => {
  test('starts at the given view, with integer padding', async () => {
    await renderMap({ padding: { top: 120.4, bottom: 200.6 } });

    expect(screen.getByTestId('native-camera')).toHaveProp('initialViewState', {
      center: [126.978, 37.5665],
      zoom: 12,
      padding: { top: 120, bottom: 201, left: 0, right: 0 },
    });
  });

  test('defers a move until the style has loaded', async () => {
    const updateProps = await renderMap();
    updateProps({ camera: BUSAN_CAMERA });
    expect(mockCamera.jumpTo).not.toHaveBeenCalled();

    await emitMapEvent('didFinishLoadingStyle');

    expect(mockCamera.jumpTo.mock.calls).toMatchObject([[{ center: [129.07, 35.18], zoom: 13 }]]);
  });

  test.each([
    [true, 'easeTo'],
    [false, 'jumpTo'],
  ])('with shouldAnimate %s, a new but equal camera calls %s', async (shouldAnimate, method) => {
    const updateProps = await renderLoadedMap({ shouldAnimate });

    updateProps({ camera: { ...DEFAULT_PROPS.camera } });

    expect(mockCamera[method].mock.calls).toMatchObject([[{ center: [126.978, 37.5665] }]]);
  });

  test('does not move when only the padding changes', async () => {
    const updateProps = await renderLoadedMap();

    updateProps({ padding: { top: 0, bottom: 300 } });

    expect(mockCamera.easeTo).not.toHaveBeenCalled();
  });

  test('does not move when a theme change reloads the style', async () => {
    const updateProps = await renderLoadedMap();

    updateProps({ theme: { paletteName: 'dark', isDark: true, colors: PALETTES.dark } });
    await emitMapEvent('didFinishLoadingStyle');

    expect(mockCamera.easeTo).not.toHaveBeenCalled();
  });

  test('reports the viewport after a move', async () => {
    const onViewportChange = jest.fn();
    await renderLoadedMap({ onViewportChange });

    await emitMapEvent('regionDidChange', {
      center: [127, 37.5],
      zoom: 11,
      bounds: [126.9, 37.4, 127.1, 37.6],
      userInteraction: true,
    });

    expect(onViewportChange).toHaveBeenCalledWith({
      center: { lat: 37.5, lon: 127 },
      zoom: 11,
      bounds: { west: 126.9, south: 37.4, east: 127.1, north: 37.6 },
      isUserInteraction: true,
    });
  });
});

describe('a press', () => {
  const pressMap = (lngLat) => emitMapEvent('press', { lngLat, point: [100, 200] });

  test('on a pin selects it rather than the dot that it covers', async () => {
    const onMarkerPress = jest.fn();
    await renderLoadedMap({ onMarkerPress });
    mockMap.queryRenderedFeatures.mockResolvedValue([{ properties: { markerId: 's-2' } }]);

    await pressMap([126.978, 37.5665]);

    expect(onMarkerPress.mock.calls).toEqual([['s-2']]);
  });

  test('beside a marker selects it', async () => {
    const onMarkerPress = jest.fn();
    await renderLoadedMap({ onMarkerPress });

    await pressMap([126.982, 37.5665]);

    expect(onMarkerPress.mock.calls).toEqual([['s-1']]);
  });

  test('far from every marker is a background press', async () => {
    const onBackgroundPress = jest.fn();
    await renderLoadedMap({ onBackgroundPress });

    await pressMap([127, 37.5]);

    expect(onBackgroundPress).toHaveBeenCalledTimes(1);
  });

  test('does not reject when the native view is removed during its query', async () => {
    await renderLoadedMap();
    mockMap.queryRenderedFeatures.mockRejectedValue(new Error('View not found'));
    const { onPress } = screen.getByTestId('native-map').props;

    const pendingPress = onPress({ nativeEvent: { lngLat: [127, 37.5], point: [100, 200] } });

    await expect(pendingPress).resolves.toBeUndefined();
  });
});

describe('loading', () => {
  test('reports a style that fails to load', async () => {
    const onLoadError = jest.fn();
    await renderMap({ onLoadError });

    await emitMapEvent('didFailLoadingMap');

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test('reports resources that fail to load', async () => {
    const onLoadError = jest.fn();

    await renderMap({ onLoadError }, createNativeMapView(jest.fn().mockRejectedValue(new Error())));

    expect(onLoadError).toHaveBeenCalledTimes(1);
  });

  test('retries failed resources for the next map', async () => {
    const loadResources = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(RESOURCES);
    const MapView = createNativeMapView(loadResources);
    await renderMap({}, MapView);

    await renderMap({}, MapView);

    expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  });

  test('loads the resources once for several maps', async () => {
    const loadResources = jest.fn().mockResolvedValue(RESOURCES);
    const MapView = createNativeMapView(loadResources);

    await renderMap({}, MapView);
    await renderMap({}, MapView);

    expect(loadResources).toHaveBeenCalledTimes(1);
  });
});
