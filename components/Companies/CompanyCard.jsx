import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import routes from '../../navigation/routes';
import { joinDetails } from '../../utils/formatting';
import { AppText, Avatar, Card } from '../common';
import BookmarkButton from './BookmarkButton';
import ExhibitBadges from './ExhibitBadges';

/** A list row that opens the company. With `exhibit`, it shows the booth too. */
export default function CompanyCard({
  company,
  exhibit,
  isBookmarked,
  isInterviewed,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const positionCount = exhibit?.company.positions.length;

  function openCompany() {
    navigation.navigate(routes.companyDetail, {
      companyId: company.id,
      fairId: exhibit?.fairId,
    });
  }

  return (
    // Screen readers cannot reach a nested button, so the bookmark is a sibling.
    <View>
      <Card className="flex-row gap-3" onPress={openCompany}>
        <Avatar {...company} />
        <View className="flex-1 justify-center gap-2">
          <View className="gap-0.5">
            <AppText variant="rowTitle" className="pr-8">
              {company.name}
            </AppText>
            <AppText variant="secondary" color="textMuted">
              {joinDetails(
                t(`industries.${company.industry}`),
                t(`prefectures.${company.prefecture}`),
                positionCount &&
                  t('companies.positionCount', { count: positionCount }),
              )}
            </AppText>
          </View>
          {exhibit && (
            <ExhibitBadges
              label={t('common.booth', { boothNo: exhibit.boothNo })}
              isInterviewed={isInterviewed}
              engineerHiring={exhibit.engineerHiring && !isInterviewed}
            />
          )}
        </View>
      </Card>
      <BookmarkButton
        company={company}
        isBookmarked={isBookmarked}
        className="absolute right-1 top-1 h-touchTarget w-touchTarget"
      />
    </View>
  );
}
