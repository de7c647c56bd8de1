import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMapColors } from './style/mapColors.js';

/**
 * Creates a MapView that shows the land colour until `loadResources` resolves, then `Renderer`
 * with the result as its `resources` prop. All instances share one load.
 */
export function createMapView({ Renderer, loadResources }) {
  let resourcesPromise = null;

  async function getResources() {
    resourcesPromise ??= loadResources();
    try {
      return await resourcesPromise;
    } catch (error) {
      // The next mount retries, since the cause (such as full storage) may be temporary.
      resourcesPromise = null;
      throw error;
    }
  }

  return function MapView({ isInteractive = true, ...rendererProps }) {
    const [resources, setResources] = useState(null);
    const reportLoadError = useEffectEvent(() => rendererProps.onLoadError?.());

    useEffect(() => {
      getResources().then(setResources, () => reportLoadError());
    }, []);

    const containerStyle = {
      backgroundColor: getMapColors(rendererProps.theme).land,
      pointerEvents: isInteractive ? 'auto' : 'none',
    };
    return (
      <View style={[StyleSheet.absoluteFill, containerStyle]}>
        {resources && <Renderer {...rendererProps} resources={resources} />}
      </View>
    );
  };
}
