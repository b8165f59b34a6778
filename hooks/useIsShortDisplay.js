import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT = 700;

/** True on a small phone, where the main action needs the room. */
export default function useIsShortDisplay() {
  return useWindowDimensions().height < MIN_TALL_HEIGHT;
}
