import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../common';

const STYLE_BY_STATE = {
  check_in: {
    className: 'bg-primaryRaised',
    color: 'surface',
    icon: 'qr-code-outline',
  },
  exit: { className: 'bg-accent', color: 'primary', icon: 'gift-outline' },
  offline: { className: 'bg-error', color: 'surface', icon: 'cloud-offline' },
};

/** What the gate is waiting for. `state` is the scan mode, or `offline`. */
export default function GatePrompt({ state }) {
  const { t } = useTranslation();
  const { className, color, icon } = STYLE_BY_STATE[state];
  return (
    <View
      className={`mx-4 mb-4 flex-row items-center gap-3 rounded-sheet p-4 ${className}`}
    >
      <Icon name={icon} size={32} color={color} />
      <View className="flex-1">
        <AppText variant="rowTitle" color={color} maxFontSizeMultiplier={1.5}>
          {t(`gate.prompts.${state}.title`)}
        </AppText>
        <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.5}>
          {t(`gate.prompts.${state}.body`)}
        </AppText>
      </View>
    </View>
  );
}
