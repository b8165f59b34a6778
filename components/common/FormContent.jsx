import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Clears the screen's footer, which rides on the keyboard, and a field's error.
const FOCUSED_INPUT_OFFSET = 130;
const contentStyle = { flexGrow: 1 };

/** A screen's scrolling body that keeps the focused input above the keyboard. */
export default function FormContent({ ref, refreshControl, children }) {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      refreshControl={refreshControl}
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <View className="grow gap-3 px-4 pb-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
