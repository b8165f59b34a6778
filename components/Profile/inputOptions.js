import { KeyboardController } from 'react-native-keyboard-controller';

/** TextInput props that make the return key move to the next input. */
export const nextKeyProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
