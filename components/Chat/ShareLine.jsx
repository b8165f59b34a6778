import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common';

export default function ShareLine({ share, side }) {
  const { t } = useTranslation();
  return (
    <View className="items-center py-1.5">
      <Badge
        tone="success"
        icon="checkmark-circle"
        label={t(`chat.shares.${side}.${share.kind}`, {
          boothNo: share.boothNo,
        })}
      />
    </View>
  );
}
