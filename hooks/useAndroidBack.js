import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button, which would otherwise exit the app. */
export default function useAndroidBack(onBack, { enabled = true } = {}) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [enabled]);
}
