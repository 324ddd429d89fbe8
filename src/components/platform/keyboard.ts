import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
