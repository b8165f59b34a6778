import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useTodaysFairs from '../../hooks/useTodaysFairs';
import { formatHours, joinDetails } from '../../utils/formatting';
import { formatStaffFairTitle } from '../../utils/gateTexts';
import { AppText, Icon, OptionSheet, Touchable } from '../common';

/** The selected fair's title, which opens the choice when today has several. */
export default function FairSwitcher({ color = 'primary', children }) {
  const { t } = useTranslation();
  const { fairs, fair, chooseFair } = useTodaysFairs();
  const [isOpen, setIsOpen] = useState(false);
  const title = formatStaffFairTitle(fair);
  const canSwitch = fairs.length > 1;
  const Container = canSwitch ? Touchable : View;

  return (
    <>
      <Container
        className="min-h-touchTarget shrink justify-center"
        {...(canSwitch && { onPress: () => setIsOpen(true) })}
      >
        <View className="flex-row items-center gap-1">
          <AppText
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            className="shrink"
          >
            {title}
          </AppText>
          {canSwitch && <Icon name="chevron-down" size={16} color={color} />}
        </View>
        {children}
      </Container>
      {isOpen && (
        <OptionSheet
          title={t('staffFair.chooseTitle')}
          options={fairs.map(option => ({
            value: option.id,
            label: formatStaffFairTitle(option),
            description: joinDetails(formatHours(option), option.venueName),
          }))}
          value={fair.id}
          onChange={chooseFair}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
