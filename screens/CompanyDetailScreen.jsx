import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Footer,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  StackHeader,
} from '../components/common';
import { BookmarkButton } from '../components/Companies';
import {
  CompanyOverview,
  InterestButton,
  PositionList,
} from '../components/CompanyDetail';
import { useBookmarkedIds } from '../hooks/bookmarks';
import { useCompanyQuery } from '../hooks/companies';

export default function CompanyDetailScreen({ route }) {
  const { companyId, fairId } = route.params;
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery(companyId, fairId);
  const bookmarkedIds = useBookmarkedIds();

  return (
    <Screen header={<StackHeader title={t('companyDetail.title')} />}>
      <QueryView
        query={companyQuery}
        skeleton={<Skeleton headerHeight={260} rowCount={3} />}
      >
        {({ company, exhibits }) => (
          <>
            <ScrollContent>
              <CompanyOverview
                company={company}
                exhibits={exhibits}
                fairId={fairId}
              />
              <PositionList positions={company.positions} />
            </ScrollContent>
            <Footer>
              <View className="flex-row items-start gap-2">
                <BookmarkButton
                  company={company}
                  isBookmarked={bookmarkedIds.has(company.id)}
                  className="h-button w-button rounded-button border border-outline"
                />
                <InterestButton company={company} />
              </View>
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
