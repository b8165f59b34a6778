import { useTranslation } from 'react-i18next';
import {
  QueryView,
  Screen,
  ScrollList,
  StackHeader,
  StatusView,
} from '../components/common';
import { CompanyCard } from '../components/Companies';
import { useBookmarksQuery } from '../hooks/bookmarks';
import routes from '../navigation/routes';

const renderBookmark = ({ item }) => (
  <CompanyCard company={item} isBookmarked />
);

export default function BookmarkListScreen({ navigation }) {
  const { t } = useTranslation();
  const bookmarksQuery = useBookmarksQuery();

  const empty = (
    <StatusView
      icon="bookmark-outline"
      title={t('bookmarks.emptyTitle')}
      body={t('bookmarks.emptyBody')}
      action={{
        label: t('bookmarks.browse'),
        onPress: () =>
          navigation.popTo(routes.tabs, { screen: routes.companyList }),
      }}
    />
  );

  return (
    <Screen header={<StackHeader title={t('bookmarks.title')} />}>
      <QueryView query={bookmarksQuery}>
        {bookmarks => (
          <ScrollList
            data={bookmarks}
            empty={empty}
            renderItem={renderBookmark}
          />
        )}
      </QueryView>
    </Screen>
  );
}
