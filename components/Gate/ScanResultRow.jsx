import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import { joinDetails } from '../../utils/formatting';
import { describeAttempt } from '../../utils/gateTexts';
import { AppText, Icon, IconButton } from '../common';
import OUTCOME_STYLES from './outcomeStyles';

/** An earlier ScanAttempt of `desk`, in one line. */
export default function ScanResultRow({ attempt, desk }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { outcome, title } = describeAttempt(attempt);
  const { className, color, icon } = OUTCOME_STYLES[outcome];

  return (
    <View
      className={`min-h-touchTarget flex-row items-center rounded-card pl-4 ${className}`}
    >
      <Icon name={icon} color={color} />
      <AppText variant="secondaryStrong" color={color} className="flex-1 p-2">
        {t('gate.earlierScan', {
          result: joinDetails(title, attempt.visitor?.name),
        })}
      </AppText>
      {attempt.status === 'unconfirmed' && isOnline && (
        <IconButton
          icon="refresh"
          size={20}
          color={color}
          label={t('gate.retryEarlierScan')}
          onPress={() => desk.retryAttempt(attempt)}
        />
      )}
      {attempt.status !== 'pending' && (
        <IconButton
          icon="close"
          size={20}
          color={color}
          label={t('gate.dismissEarlierScan')}
          onPress={() => desk.dismissAttempt(attempt)}
        />
      )}
    </View>
  );
}
