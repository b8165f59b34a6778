import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shrinks above the keyboard. It must be a direct child of the Screen. */
export default function KeyboardFrame({ children }) {
  const { bottom } = useSafeAreaInsets();
  // The footer extends under the home indicator, which the keyboard then covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1, marginBottom: -bottom }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
