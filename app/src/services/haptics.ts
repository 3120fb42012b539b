import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';

const patterns = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** Does nothing on a device that cannot vibrate. */
export function haptic(kind: keyof typeof patterns): void {
  patterns[kind]().catch(noop);
}
