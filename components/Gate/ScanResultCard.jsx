import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeAttempt } from '../../utils/gateTexts';
import { hasUnclaimedCards } from '../../utils/scanAttempts';
import {
  AppButton,
  AppText,
  Icon,
  IconButton,
  Touchable,
  WriteButton,
} from '../common';
import OUTCOME_STYLES from './outcomeStyles';
import VisitorName from './VisitorName';

/** The newest ScanAttempt of `desk`, which is the result of useGateDesk. */
export default function ScanResultCard({ attempt, desk }) {
  const { t } = useTranslation();
  const { status, visitor } = attempt;
  const { outcome, title, detail } = describeAttempt(attempt);
  const { className, color, icon } = OUTCOME_STYLES[outcome];
  const isLight = outcome === 'warning';
  const isAccepted = status === 'accepted';

  const undoButton = isAccepted && (
    <Touchable
      aria-label={t('gate.undo')}
      className="min-h-touchTarget flex-row items-center gap-1 rounded-input border border-surface px-3"
      onPress={() => desk.setAttemptToUndo(attempt)}
    >
      <Icon name="arrow-undo" size={16} color={color} />
      <AppText variant="secondaryStrong" color={color}>
        {t('gate.undo')}
      </AppText>
    </Touchable>
  );

  return (
    <View className={`gap-2 rounded-sheet p-4 ${className}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={30} color={color} />
        <AppText
          role="heading"
          variant={isAccepted ? 'tabTitle' : 'cardTitle'}
          color={color}
          maxFontSizeMultiplier={1.3}
          className="flex-1"
        >
          {title}
        </AppText>
        {status !== 'pending' && (
          <View className="-my-2 -mr-3">
            <IconButton
              icon="close"
              size={20}
              color={color}
              label={t('gate.dismissResult')}
              onPress={() => desk.dismissAttempt(attempt)}
            />
          </View>
        )}
      </View>
      {visitor && (
        <VisitorName
          visitor={visitor}
          inverse={!isLight}
          trailing={undoButton}
        />
      )}
      {visitor && Boolean(detail) && (
        <View
          className={`h-px opacity-40 ${isLight ? 'bg-warning' : 'bg-surface'}`}
        />
      )}
      {Boolean(detail) && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color={color} className="shrink">
            {detail}
          </AppText>
          {isAccepted && visitor.pointsAdded > 0 && (
            <AppText variant="rowTitle" color={color}>
              {t('common.pointsAdded', { points: visitor.pointsAdded })}
            </AppText>
          )}
        </View>
      )}
      {status === 'unconfirmed' && (
        <WriteButton
          icon="refresh"
          label={t('common.retry')}
          onPress={() => desk.retryAttempt(attempt)}
        />
      )}
      {hasUnclaimedCards(attempt) && (
        <AppButton
          icon="gift-outline"
          label={t('handover.open')}
          onPress={() => desk.replaceWithHandover(attempt)}
        />
      )}
    </View>
  );
}
