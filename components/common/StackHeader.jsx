import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';

/** A centred title with the back button, which is a cross when `modal`. */
export default function StackHeader({ title, leading, action, modal, dark }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = dark ? 'surface' : 'primary';

  return (
    <View className="min-h-button flex-row items-center px-1">
      <View className="w-touchTarget">
        {navigation.canGoBack() && (
          <IconButton
            icon={modal ? 'close' : 'chevron-back'}
            label={t(modal ? 'common.close' : 'common.back')}
            color={color}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View className="flex-1 flex-row items-center justify-center gap-2">
        {leading}
        <AppText
          role="heading"
          variant="rowTitle"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink"
        >
          {title}
        </AppText>
      </View>
      <View className="min-w-touchTarget">{action}</View>
    </View>
  );
}
