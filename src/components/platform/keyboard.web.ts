// A browser keeps the focused field above the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export function useIsKeyboardVisible(): boolean {
  return false;
}
