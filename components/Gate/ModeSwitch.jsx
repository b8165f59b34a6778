import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import { AppText, Icon, Touchable } from '../common';

const STYLE_BY_MODE = {
  check_in: { className: 'bg-surface', icon: 'enter-outline' },
  exit: { className: 'bg-accent', icon: 'gift-outline' },
};

export default function ModeSwitch({ mode, onChange }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('gate.modeLabel')}
      className="mx-4 mt-2 flex-row rounded-card bg-primaryRaised p-1"
    >
      {apiRules.enums.ScanMode.map(option => {
        const { className, icon } = STYLE_BY_MODE[option];
        const isSelected = option === mode;
        const color = isSelected ? 'primary' : 'surface';
        const label = t(`gate.modes.${option}`);
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            className={`min-h-touchTarget flex-1 flex-row items-center justify-center gap-2 rounded-input ${isSelected ? className : 'bg-transparent'}`}
            onPress={() => onChange(option)}
          >
            <Icon name={icon} color={color} />
            <AppText
              variant="rowTitle"
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
