import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTicketNumber, formatTime } from '../../utils/formatting';
import { getManualAction } from '../../utils/gateRules';
import { formatCardStatus } from '../../utils/gateTexts';
import formatEraYear from '../../utils/japaneseEra';
import {
  AppButton,
  AppText,
  Callout,
  DetailRows,
  Sheet,
  TicketStatusBadge,
  WriteButton,
} from '../common';
import { VisitorName } from '../Gate';

/** Has staff confirm the birth year, then calls `onConfirm(action)`. */
export default function VisitorSheet({ visitor, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  const action = getManualAction(visitor);
  const { birthYear, checkedInAt, exitedAt } = visitor;
  const rows = [
    {
      label: t('visitors.ticketNumber'),
      value: formatTicketNumber(visitor.ticketNumber),
    },
    {
      label: t('visitors.ticketKind'),
      value: t(visitor.walkIn ? 'gate.walkIn' : 'gate.withReservation'),
    },
    checkedInAt && {
      label: t('visitors.checkInTime'),
      value: formatTime(checkedInAt),
    },
    exitedAt && { label: t('visitors.exitTime'), value: formatTime(exitedAt) },
  ];

  const footer = (
    <>
      {action && (
        <WriteButton
          variant={action === 'check_in' ? 'primary' : 'accent'}
          label={t(`visitors.actions.${action}`)}
          onPress={() => onConfirm(action)}
        />
      )}
      <AppButton
        variant={action ? 'text' : 'primary'}
        label={t(action ? 'common.cancel' : 'common.done')}
        onPress={onDismiss}
      />
    </>
  );

  return (
    <Sheet
      label={t('visitors.sheetLabel')}
      footer={footer}
      onDismiss={onDismiss}
    >
      <VisitorName
        visitor={visitor}
        trailing={<TicketStatusBadge status={visitor.status} />}
      />
      {action && birthYear && (
        <View className="items-center rounded-card bg-background p-3">
          <AppText
            variant="bodyStrong"
            color="textMuted"
            className="text-center"
          >
            {t('visitors.askBirthYear')}
          </AppText>
          <AppText variant="figure" maxFontSizeMultiplier={1.3}>
            {t('common.year', { year: birthYear })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatEraYear(birthYear)}
          </AppText>
        </View>
      )}
      {exitedAt && (
        <Callout icon="gift-outline" text={formatCardStatus(visitor)} />
      )}
      <DetailRows rows={rows.filter(Boolean)} className="px-1" />
    </Sheet>
  );
}
