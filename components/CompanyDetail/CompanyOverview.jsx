import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInterviewedIds } from '../../hooks/interviews';
import useExhibitorFair from '../../hooks/useExhibitorFair';
import { formatDate, joinDetails } from '../../utils/formatting';
import { AppText, Avatar, Card, Icon } from '../common';
import { ExhibitBadges } from '../Companies';
import CompanyFacts from './CompanyFacts';

/** Shows the booth at `fairId`, or else at the company's next fair. */
export default function CompanyOverview({ company, exhibits, fairId }) {
  const { t } = useTranslation();
  const { fair: selectedFair, selectableFairs } = useExhibitorFair(fairId);
  const findExhibit = candidateFair =>
    exhibits.find(exhibit => exhibit.fairId === candidateFair?.id);
  const fair = [selectedFair, ...selectableFairs].find(findExhibit);
  const exhibit = findExhibit(fair);
  const interviewedIds = useInterviewedIds(fair?.id);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar {...company} size={64} />
        <View className="flex-1 gap-1.5">
          <AppText role="heading" variant="cardTitle">
            {company.name}
          </AppText>
          <ExhibitBadges
            label={t(`industries.${company.industry}`)}
            isInterviewed={interviewedIds.has(company.id)}
            engineerHiring={exhibit?.engineerHiring}
          />
        </View>
      </View>
      <CompanyFacts company={company} boothNo={exhibit?.boothNo} />
      {fair && (
        <View className="flex-row items-center gap-2">
          <Icon name="calendar-outline" size={16} color="accentText" />
          <AppText variant="secondary" color="textMuted" className="flex-1">
            {joinDetails(formatDate(fair.date, 'weekdayMonthDay'), fair.title)}
          </AppText>
        </View>
      )}
      {Boolean(company.summary) && (
        <AppText selectable>{company.summary}</AppText>
      )}
    </Card>
  );
}
