// In a browser, Gesture Handler needs no root view.
export { View as GestureRoot } from 'react-native';
