import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../locales';
import { AppText, Icon, ListRow, OptionSheet } from '../common';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export default function LanguageRow() {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('account.language');

  return (
    <>
      <ListRow
        icon="language-outline"
        title={title}
        aria-label={`${title}: ${LANGUAGE_NAMES[language]}`}
        trailing={
          <View className="flex-row items-center gap-1">
            <AppText color="textMuted">{LANGUAGE_NAMES[language]}</AppText>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </View>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          value={language}
          onChange={chooseLanguage}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
