import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { controlHeights } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const STYLE_BY_TYPE = {
  success: { className: 'bg-success', icon: 'checkmark-circle' },
  info: { className: 'bg-primaryRaised', icon: 'information-circle' },
  error: { className: 'bg-error', icon: 'alert-circle' },
};

function renderToast({ type, text1, isVisible }) {
  if (!isVisible) return null;
  const { className, icon } = STYLE_BY_TYPE[type];
  return (
    <View
      role="alert"
      className={`mx-4 flex-row items-center gap-2 rounded-card px-4 py-3 ${className}`}
    >
      <Icon name={icon} color="surface" />
      <AppText variant="bodyStrong" color="surface" className="shrink">
        {text1}
      </AppText>
    </View>
  );
}

const renderers = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

/** @param {'success' | 'info' | 'error'} type */
export function showToast(type, text) {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Below the header, so that the back button stays within reach.
  return <Toast config={renderers} topOffset={top + controlHeights.button} />;
}
