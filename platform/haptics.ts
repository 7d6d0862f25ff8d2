import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device without a motor may reject, which is no error to report.
const impact = (style: ImpactFeedbackStyle) => () => void impactAsync(style).catch(() => {});

export const haptics: Record<'navigate' | 'select' | 'lift' | 'complete' | 'refuse', () => void> = {
  navigate: impact(ImpactFeedbackStyle.Soft),
  select: impact(ImpactFeedbackStyle.Light),
  lift: impact(ImpactFeedbackStyle.Medium),
  complete: impact(ImpactFeedbackStyle.Heavy),
  refuse: () => void notificationAsync(NotificationFeedbackType.Error).catch(() => {}),
};
