import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import Appear from './Appear';
import AppText from './AppText';
import Overlay from './Overlay';

const TOP_MARGIN = 24;
const appearStyle = { flexShrink: 1 };

/**
 * A bottom sheet whose content scrolls above a fixed `footer`. `label` names a
 * sheet that has no `title`. `endsWithInput` keeps the end of the content in
 * view when the keyboard opens.
 *
 * Content renders in a portal, one render late. Keep a text input's state in a
 * component inside the sheet, or the caret jumps.
 */
export default function Sheet({
  title,
  label,
  footer,
  endsWithInput,
  onDismiss,
  children,
}) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const scrollRef = useRef(null);
  // On iOS, Paper's Modal wraps its content in a view that does not shrink.
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;

  function scrollToInput() {
    if (endsWithInput && keyboardHeight > 0) scrollRef.current.scrollToEnd();
  }

  return (
    <Overlay
      onDismiss={onDismiss}
      style={{ justifyContent: 'flex-end', marginBottom: 0 }}
    >
      <Appear distance={48} style={appearStyle}>
        <View
          role="dialog"
          aria-label={title ?? label}
          className="shrink gap-3 rounded-t-sheet bg-surface pt-5"
          style={{
            maxHeight,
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
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4"
            onLayout={scrollToInput}
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-1 px-4">{footer}</View>}
        </View>
      </Appear>
    </Overlay>
  );
}
