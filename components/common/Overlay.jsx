import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { OverlayCountContext } from './OverlayBackground';

const contentStyle = { flexShrink: 1, shadowOpacity: 0 };

/**
 * The base of sheets and dialogs: open while mounted and its screen is on top.
 * The backdrop and Android's back button call `onDismiss`, if there is one.
 */
export default function Overlay({ onDismiss, style, children }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!isFocused) return undefined;
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [isFocused, setOverlayCount]);

  if (!isFocused) return null;
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={style}
        contentContainerStyle={contentStyle}
      >
        {children}
      </Modal>
    </Portal>
  );
}
