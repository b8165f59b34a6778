import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../utils/formatting';
import { AppText, Badge, Icon, OptionSheet, Touchable } from '../common';

export default function FairSelector({ fair, fairs, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('companies.fairSelector', { title: fair.title })}
        aria-expanded={isOpen}
        className="-mt-4 min-h-touchTarget flex-row items-center gap-1 px-4"
        onPress={() => setIsOpen(true)}
      >
        <AppText
          variant="bodyStrong"
          color="accentText"
          numberOfLines={1}
          className="shrink"
        >
          {fair.title}
        </AppText>
        <Icon name="chevron-down" size={16} color="accentText" />
        {fair.status === 'cancelled' && (
          <Badge label={t('fairs.statuses.cancelled')} tone="error" />
        )}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('companies.chooseFair')}
          options={fairs.map(({ id, title, date, venueName }) => ({
            value: id,
            label: title,
            description: joinDetails(
              formatDate(date, 'weekdayMonthDay'),
              venueName,
            ),
          }))}
          value={fair.id}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
