import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bar of a stack screen's main action. It is the Screen's last child. */
export default function Footer({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    // The negative margin extends the bar under the home indicator.
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ marginBottom: -bottom }}
    >
      <View
        className="gap-2 border-t border-divider bg-surface px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
