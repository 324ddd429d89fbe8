import { Platform, type ScrollViewProps } from 'react-native';

/** The props that the scroll views of screens and sheets share. */
export const scrollViewProps: ScrollViewProps = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser, the arrow keys only scroll an element that can take focus.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
};
