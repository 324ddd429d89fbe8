import * as Haptics from 'expo-haptics';

import { createLogger } from '../utils/logger';

const logger = createLogger('haptics');

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  Promise.resolve(EFFECTS[effect]()).catch((error: unknown) =>
    logger.debug(`Effect "${effect}" failed`, error),
  );
}
