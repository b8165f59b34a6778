import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import {
  LanguageRow,
  NotificationPermissionCard,
  NotificationSwitchRow,
  SignOutRow,
} from '../components/Account';
import {
  FormContent,
  QueryView,
  RowGroup,
  Screen,
  SectionTitle,
  Skeleton,
  TabHeader,
} from '../components/common';
import {
  CompanyLogoCard,
  DisplayNameCard,
  StaffCard,
} from '../components/StaffAccount';
import { useAccountQuery } from '../hooks/account';
import usePullToRefresh from '../hooks/usePullToRefresh';

export default function StaffAccountScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  const refreshProps = usePullToRefresh();

  return (
    <Screen header={<TabHeader title={t('tabs.account')} />}>
      <QueryView
        query={accountQuery}
        skeleton={<Skeleton headerHeight={132} />}
      >
        {account => (
          <FormContent refreshControl={<RefreshControl {...refreshProps} />}>
            <StaffCard account={account} />
            <DisplayNameCard account={account} />
            {account.company && <CompanyLogoCard company={account.company} />}
            <SectionTitle>{t('account.settings')}</SectionTitle>
            {account.company && <NotificationPermissionCard />}
            <RowGroup>
              {account.company && (
                <NotificationSwitchRow
                  account={account}
                  settingName="notifyMessages"
                />
              )}
              <LanguageRow />
              <SignOutRow email={account.email} />
            </RowGroup>
          </FormContent>
        )}
      </QueryView>
    </Screen>
  );
}
