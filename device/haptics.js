import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const logFailure = (error) => console.warn('Haptic feedback failed', error);

export const haptics = {
  signalSelection: () => void selectionAsync().catch(logFailure),
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
};
