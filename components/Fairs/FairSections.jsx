import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useToday from '../../hooks/useToday';
import routes from '../../navigation/routes';
import { findTicket, groupFairs } from '../../utils/tickets';
import { ScrollContent, SectionTitle, StatusView } from '../common';
import FairDayCard from './FairDayCard';
import FairRow from './FairRow';
import NextFairCard from './NextFairCard';

export default function FairSections({ fairs, reservations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { featured, next, alsoToday, upcoming } = groupFairs(
    fairs,
    reservations,
    today,
  );
  const isEmpty = featured.length === 0 && !next && upcoming.length === 0;

  const openFair = fair =>
    navigation.navigate(routes.fairDetail, { fairId: fair.id });

  const getRowProps = fair => ({
    fair,
    ticketStatus: findTicket(reservations, fair)?.status,
    onPress: () => openFair(fair),
  });

  const renderSection = (title, sectionFairs) =>
    sectionFairs.length > 0 && (
      <>
        <SectionTitle>{title}</SectionTitle>
        {sectionFairs.map(fair => (
          <FairRow key={fair.id} {...getRowProps(fair)} />
        ))}
      </>
    );

  return (
    <ScrollContent>
      {featured.map((fair, index) => (
        <FairDayCard
          key={fair.id}
          fair={fair}
          ticket={findTicket(reservations, fair)}
          hasScanner={index === 0}
          onPress={() => openFair(fair)}
        />
      ))}
      {next && <NextFairCard {...getRowProps(next)} />}
      {renderSection(t('fairs.alsoToday'), alsoToday)}
      {renderSection(t('fairs.upcoming'), upcoming)}
      {isEmpty && (
        <StatusView
          icon="calendar-outline"
          title={t('fairs.emptyTitle')}
          body={t('fairs.emptyBody')}
        />
      )}
    </ScrollContent>
  );
}
