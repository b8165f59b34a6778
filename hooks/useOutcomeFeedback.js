import { AccessibilityInfo } from 'react-native';
import useAdapters from './useAdapters';

/** Returns a function that plays a haptic and announces `text`. */
export default function useOutcomeFeedback() {
  const { haptics } = useAdapters();

  /** @param {'success' | 'warning' | 'error'} outcome */
  return (outcome, text) => {
    haptics.playFeedback(outcome);
    AccessibilityInfo.announceForAccessibility(text);
  };
}
