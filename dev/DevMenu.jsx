import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Sheet, Touchable } from '../components/common';
import { palette } from '../constants/theme';
import CodeSection from './CodeSection';
import LoginSection from './LoginSection';

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '45%',
    paddingVertical: 6,
    paddingHorizontal: 4,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: palette.info,
  },
});

export default function DevMenu() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <Touchable
        aria-label="Dev menu"
        hitSlop={12}
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="tabLabel" color="surface">
          {'D\nE\nV'}
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onDismiss={close}>
          <LoginSection onDone={close} />
          <CodeSection onDone={close} />
        </Sheet>
      )}
    </>
  );
}
