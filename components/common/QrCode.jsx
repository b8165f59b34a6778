import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { palette } from '../../constants/theme';

const MIN_SIZE = 240;
const MAX_SIZE = 310;
const SIDE_MARGINS = 80;
// Four modules of the smallest code in use, a ticket's, which has 29.
const QUIET_ZONE_RATIO = 4 / 29;

export default function QrCode({ value, label }) {
  const { width } = useWindowDimensions();
  const size = Math.min(Math.max(width - SIDE_MARGINS, MIN_SIZE), MAX_SIZE);
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={palette.qrModule}
        backgroundColor={palette.surface}
      />
    </View>
  );
}
