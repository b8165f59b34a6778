import { View } from 'react-native';
import { formatDate } from '../../utils/formatting';
import { AppText } from '../common';

const MAX_FONT_SCALE = 1.3;

export default function DateTile({ date }) {
  const renderCaption = patternName => (
    <AppText
      variant="tabLabel"
      color="textMuted"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatDate(date, patternName).toUpperCase()}
    </AppText>
  );
  return (
    <View className="min-w-14 items-center rounded-input bg-background p-1.5">
      {renderCaption('month')}
      <AppText variant="cardTitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, 'day')}
      </AppText>
      {renderCaption('weekday')}
    </View>
  );
}
