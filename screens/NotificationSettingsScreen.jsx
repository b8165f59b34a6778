import { useTranslation } from 'react-i18next';
import {
  NotificationPermissionCard,
  NotificationSwitchRow,
} from '../components/Account';
import {
  AppText,
  Badge,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
} from '../components/common';
import { useAccountQuery } from '../hooks/account';

const SETTING_NAMES = ['notifyMessages', 'notifyReminders', 'notifyExhibitors'];

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  const alwaysOnBadge = (
    <Badge icon="lock-closed" label={t('notificationSettings.alwaysOn')} />
  );

  return (
    <Screen header={<StackHeader title={t('notificationSettings.title')} />}>
      <QueryView query={accountQuery}>
        {account => (
          <ScrollContent>
            <NotificationPermissionCard />
            <SectionTitle>{t('notificationSettings.optional')}</SectionTitle>
            <RowGroup>
              {SETTING_NAMES.map(settingName => (
                <NotificationSwitchRow
                  key={settingName}
                  account={account}
                  settingName={settingName}
                />
              ))}
            </RowGroup>
            <SectionTitle>{t('notificationSettings.mandatory')}</SectionTitle>
            <RowGroup>
              <ListRow
                icon="close-circle-outline"
                title={t('notificationSettings.fairCancelled')}
                trailing={alwaysOnBadge}
              />
              <ListRow
                icon="calendar-outline"
                title={t('notificationSettings.dateChanged')}
                trailing={alwaysOnBadge}
              />
            </RowGroup>
            <AppText variant="secondary" color="textMuted" className="px-1">
              {t('notificationSettings.mandatoryNote')}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
