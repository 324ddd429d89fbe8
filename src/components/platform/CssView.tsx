import Animated from 'react-native-reanimated';

/** A view whose style may have CSS animation and transition properties. */
export const CssView = Animated.View;
