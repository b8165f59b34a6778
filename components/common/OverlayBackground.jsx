import { createContext, useState } from 'react';
import { View } from 'react-native';

/** Holds the state setter for the number of open Overlays. */
export const OverlayCountContext = createContext(() => {});

/**
 * Hides `children` from screen readers while an Overlay is open. Paper's Modal
 * is an ordinary view, so it does not confine the accessibility focus itself.
 */
export default function OverlayBackground({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </OverlayCountContext>
  );
}
