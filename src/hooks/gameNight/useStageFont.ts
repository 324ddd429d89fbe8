import { useWindowDimensions } from 'react-native';

const REFERENCE_WINDOW = { width: 390, height: 720 };
const MIN_SCALE = 0.78;
const MAX_SCALE = 1.5;

/** Returns a text style that is `fontSize` on a typical phone and grows with the window. */
export function useStageFont(fontSize: number) {
  const { width, height } = useWindowDimensions();
  const fitScale = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  const scaledSize = Math.round(fontSize * Math.min(MAX_SCALE, Math.max(MIN_SCALE, fitScale)));
  return { fontSize: scaledSize, lineHeight: Math.round(scaledSize * 1.25) };
}
