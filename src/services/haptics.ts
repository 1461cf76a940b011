import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

export interface HapticsService {
  tap(): void;
  /** Long enough to notice on a worktop. */
  alarm(): void;
}

export const deviceHaptics: HapticsService = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  alarm: () => Vibration.vibrate([0, 500, 300, 500, 300, 500]),
};
