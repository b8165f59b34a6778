import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRecentTime, joinDetails } from '../../utils/formatting';
import { isScanUndoable } from '../../utils/gateRules';
import {
  formatCardStatus,
  formatRefusal,
  formatVisitorName,
} from '../../utils/gateTexts';
import { AppButton, AppText, ToneIcon } from '../common';
import TONES from '../common/tones';

function describeRecord({ mode, refusalCode, undone, visitor }, t) {
  if (refusalCode) {
    return { tone: 'error', icon: 'close', result: formatRefusal(refusalCode) };
  }
  if (undone) {
    return {
      tone: 'neutral',
      icon: 'arrow-undo',
      result: t('recentScans.undone'),
    };
  }
  return mode === 'exit'
    ? { tone: 'accent', icon: 'gift', result: formatCardStatus(visitor) }
    : {
        tone: 'success',
        icon: 'checkmark',
        result: t('gate.accepted.check_in'),
      };
}

export default function RecentScanRow({ record, onUndo }) {
  const { t } = useTranslation();
  const { tone, icon, result } = describeRecord(record, t);
  const { color } = TONES[tone];
  const name = record.visitor
    ? formatVisitorName(record.visitor)
    : t('recentScans.unknownCode');

  return (
    <View className="flex-row items-center gap-3 py-3">
      <ToneIcon icon={icon} tone={tone} />
      <View accessible className="flex-1">
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="secondaryStrong" color={color}>
          {result}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(
            formatRecentTime(record.scannedAt),
            t(`gate.modes.${record.mode}`),
            record.manual && t('recentScans.manual'),
          )}
        </AppText>
      </View>
      {isScanUndoable(record) && (
        <AppButton
          variant="link"
          label={t('gate.undo')}
          aria-label={t('recentScans.undoLabel', { name })}
          className="-mr-3"
          onPress={onUndo}
        />
      )}
    </View>
  );
}
