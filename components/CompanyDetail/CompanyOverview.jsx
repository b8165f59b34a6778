import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInterviewedIds } from '../../hooks/interviews';
import useExhibitorFair from '../../hooks/useExhibitorFair';
import { formatDate, joinDetails } from '../../utils/formatting';
import { AppText, Card, Icon } from '../common';
import { CompanyHeading, ExhibitBadges } from '../Companies';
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
      <CompanyHeading company={company} avatarSize={64}>
        <ExhibitBadges
          label={t(`industries.${company.industry}`)}
          isInterviewed={interviewedIds.has(company.id)}
          engineerHiring={exhibit?.engineerHiring}
        />
      </CompanyHeading>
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
