import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { joinDetails } from '../../utils/formatting';
import { countPendingCards } from '../../utils/gateRules';
import { formatCardStatus } from '../../utils/gateTexts';
import { AppText, Icon } from '../common';
import TONES from '../common/tones';

const COUNT_STYLE = { fontSize: 80, lineHeight: 88 };

/** Tells staff how many cards to hand over, or why none. */
export default function HandoverPanel({ status, visitor }) {
  const { t } = useTranslation();
  const count = countPendingCards(visitor);
  const notice = {
    noCards: {
      tone: 'neutral',
      icon: 'gift-outline',
      title: t('handover.noCards'),
      body: t('handover.noCardsBody'),
    },
    handedOver: {
      tone: 'warning',
      icon: 'hand-left',
      title: t('errors.already_handed_over'),
      body: formatCardStatus(visitor),
    },
    undone: {
      tone: 'error',
      icon: 'arrow-undo',
      title: t('errors.scan_undone'),
    },
  }[status];
  const isStopped = status === 'handedOver' || status === 'undone';
  useAnnouncement(isStopped && joinDetails(notice.title, notice.body));

  if (notice) {
    const { className, color } = TONES[notice.tone];
    return (
      <View className={`items-center gap-1 rounded-card p-5 ${className}`}>
        <Icon name={notice.icon} size={40} color={color} />
        <AppText variant="cardTitle" className="text-center">
          {notice.title}
        </AppText>
        {Boolean(notice.body) && (
          <AppText color={color} className="text-center">
            {notice.body}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={t('handover.instruction', { count })}
      className="items-center rounded-card bg-accentContainer p-3"
    >
      <AppText variant="bodyStrong" color="accentText">
        {t('handover.heading')}
      </AppText>
      <View className="flex-row items-center gap-3">
        <Icon name="gift" size={52} color="accentText" />
        <AppText variant="figure" allowFontScaling={false} style={COUNT_STYLE}>
          {count}
        </AppText>
      </View>
      <AppText variant="rowTitle">{t('handover.unit', { count })}</AppText>
    </View>
  );
}
