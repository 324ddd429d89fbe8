import { useCallback, useState } from 'react';

/** The state of a sheet about one item. `target` outlasts `close`, for the exit animation. */
export function useSheetTarget<Target>() {
  const [target, setTarget] = useState<Target | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback((newTarget: Target) => {
    setTarget(newTarget);
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);
  return { target, isVisible, open, close };
}
