import { useEffect, useState, type ComponentType } from 'react';

import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/Skeleton';
import type { RegisteredRoute } from './phases';

/**
 * Creates a screen that loads its module when it first mounts. Unlike `React.lazy`, it loads again
 * after a failure, and has no minimum duration for its placeholder.
 */
export function createLazyScreen({ load }: RegisteredRoute): ComponentType {
  let cachedScreen: ComponentType | undefined;

  async function loadScreen(): Promise<ComponentType> {
    cachedScreen = (await load()) as ComponentType;
    return cachedScreen;
  }

  return function LazyScreen(props) {
    const [{ LoadedScreen, error }, setResult] = useState<{
      LoadedScreen?: ComponentType;
      error?: unknown;
    }>({
      LoadedScreen: cachedScreen,
    });
    useEffect(() => {
      if (LoadedScreen) return;
      loadScreen().then(
        (screen) => setResult({ LoadedScreen: screen }),
        (loadError: unknown) => setResult({ error: loadError }),
      );
    }, [LoadedScreen]);

    if (error) throw error;
    if (LoadedScreen) return <LoadedScreen {...props} />;
    return (
      <Screen scroll={false} hideOfflineBanner>
        <SkeletonRows />
      </Screen>
    );
  };
}
