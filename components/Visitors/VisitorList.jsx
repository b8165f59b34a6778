import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/formatting';
import { countPendingCards } from '../../utils/gateRules';
import { formatTicketLabel } from '../../utils/gateTexts';
import { Badge, GroupedRow, ScrollList, TicketStatusBadge } from '../common';
import { VisitorRow } from '../Gate';

export default function VisitorList({ visitors, onSelect, ...listProps }) {
  const { t } = useTranslation();

  const renderVisitor = ({ item: visitor, index }) => (
    <GroupedRow index={index} rowCount={visitors.length}>
      <VisitorRow
        visitor={visitor}
        detail={joinDetails(visitor.kana, formatTicketLabel(visitor))}
        badges={
          countPendingCards(visitor) > 0 ? (
            <Badge
              tone="accent"
              icon="gift"
              label={t('visitors.cardsPending')}
            />
          ) : (
            <TicketStatusBadge status={visitor.status} />
          )
        }
        onPress={() => onSelect(visitor)}
      />
    </GroupedRow>
  );

  return (
    <ScrollList
      grouped
      data={visitors}
      keyExtractor={visitor => visitor.reservationId}
      renderItem={renderVisitor}
      {...listProps}
    />
  );
}
