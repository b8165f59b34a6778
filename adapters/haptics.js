import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK_BY_OUTCOME = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export default {
  playFeedback: outcome => notificationAsync(FEEDBACK_BY_OUTCOME[outcome]),
};
