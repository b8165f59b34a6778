import { useTranslation } from 'react-i18next';
import { LanguageRow, SignOutRow } from '../components/Account';
import {
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  Skeleton,
  TabHeader,
} from '../components/common';
import { ProfileCard, ProfilePromptCard } from '../components/MyPage';
import { useAccountQuery } from '../hooks/account';
import routes from '../navigation/routes';

export default function MyPageScreen({ navigation }) {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  const editProfile = () => navigation.navigate(routes.profileEdit);

  return (
    <Screen header={<TabHeader title={t('tabs.myPage')} />}>
      <QueryView
        query={accountQuery}
        skeleton={<Skeleton headerHeight={222} />}
      >
        {account => (
          <ScrollContent>
            {account.profile ? (
              <ProfileCard account={account} onEdit={editProfile} />
            ) : (
              <ProfilePromptCard onSetUp={editProfile} />
            )}
            <RowGroup>
              <ListRow
                icon="ticket-outline"
                title={t('myPage.reservations')}
                onPress={() => navigation.navigate(routes.reservationList)}
              />
              <ListRow
                icon="bookmark-outline"
                title={t('myPage.bookmarks')}
                onPress={() => navigation.navigate(routes.bookmarkList)}
              />
            </RowGroup>
            <SectionTitle>{t('account.settings')}</SectionTitle>
            <RowGroup>
              <ListRow
                icon="notifications-outline"
                title={t('notificationSettings.title')}
                onPress={() => navigation.navigate(routes.notificationSettings)}
              />
              <LanguageRow />
              <ListRow
                icon="shield-checkmark-outline"
                title={t('dataUse.title')}
                onPress={() => navigation.navigate(routes.dataUse)}
              />
            </RowGroup>
            <SectionTitle>{t('account.title')}</SectionTitle>
            <RowGroup>
              <ListRow
                icon="mail-outline"
                title={t('account.signedInAs')}
                subtitle={account.email}
              />
              <SignOutRow email={account.email} />
              <ListRow
                icon="trash-outline"
                color="error"
                title={t('deleteAccount.title')}
                onPress={() => navigation.navigate(routes.deleteAccount)}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
