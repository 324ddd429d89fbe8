import { useEffect, useState, type ComponentType, type FunctionComponent } from 'react';

import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/Skeleton';
import type { RegisteredRoute } from './phases';

interface LazyScreenProps {
  route: { params?: object };
}

/** Returns `chats/c1` for the path `chats/:chatId` and the params `{ chatId: 'c1' }`. */
function fillPath(path: string, params: object = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => String(Reflect.get(params, name)));
}

/**
 * Creates a screen that loads its module when it first mounts. Unlike `React.lazy`, it loads again
 * after a failure, and has no minimum duration for its placeholder.
 */
export function createLazyScreen({
  load,
  path,
}: RegisteredRoute): FunctionComponent<LazyScreenProps> {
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
    // A push or a link gives the open screen new params, and it must not keep the previous state.
    if (LoadedScreen) return <LoadedScreen key={fillPath(path, props.route.params)} {...props} />;
    return (
      <Screen scroll={false} hideOfflineBanner>
        <SkeletonRows />
      </Screen>
    );
  };
}
