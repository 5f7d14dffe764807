import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

// A phone with no motor rejects, and nothing depends on the buzz.
const ignore = () => {};

export const tick = () => impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const succeed = () =>
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);

export const warn = () =>
  notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
