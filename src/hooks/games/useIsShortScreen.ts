import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 720;

/** Returns whether few lines of text fit the window: it is small, or the font scale is large. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_TALL_HEIGHT;
}
