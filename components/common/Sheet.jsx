import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import Appear from './Appear';
import AppText from './AppText';
import Overlay from './Overlay';

const appearStyle = { flexShrink: 1 };

/**
 * A bottom sheet whose content scrolls above a fixed `footer`. `label` names a
 * sheet that has no `title`.
 *
 * Content renders in a portal, one render late. Keep a text input's state in a
 * component inside the sheet, or the caret jumps.
 */
export default function Sheet({ title, label, footer, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);

  return (
    <Overlay
      onDismiss={onDismiss}
      style={{ justifyContent: 'flex-end', marginBottom: 0, paddingTop: 24 }}
    >
      <Appear distance={48} style={appearStyle}>
        <View
          role="dialog"
          aria-label={title ?? label}
          className="shrink gap-3 rounded-t-sheet bg-surface pt-5"
          style={{
            paddingBottom:
              Math.max(insets.bottom, keyboardHeight) + spacing.betweenCards,
          }}
        >
          {title && (
            <AppText role="heading" variant="cardTitle" className="px-4">
              {title}
            </AppText>
          )}
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4"
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-1 px-4">{footer}</View>}
        </View>
      </Appear>
    </Overlay>
  );
}
