import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { palette } from '../../constants/theme';
import { useUpdateAccountMutation } from '../../hooks/account';
import useIsOnline from '../../hooks/useIsOnline';
import { formatError } from '../../utils/formatting';
import { ListRow, showToast } from '../common';

const ICON_BY_SETTING = {
  notifyMessages: 'chatbubble-outline',
  notifyReminders: 'alarm-outline',
  notifyExhibitors: 'business-outline',
};

/** Switches the account's boolean field `settingName`, and reverts on failure. */
export default function NotificationSwitchRow({ account, settingName }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useUpdateAccountMutation();
  const isOn = (isPending ? variables : account)[settingName];
  const title = t(`notificationSettings.${settingName}.title`);

  function toggleSetting() {
    if (!isOnline) return;
    mutate(
      { [settingName]: !isOn },
      { onError: error => showToast('error', formatError(error)) },
    );
  }

  // The whole row is the touch target; screen readers operate the switch itself.
  return (
    <ListRow
      role="none"
      accessible={false}
      tabIndex={-1}
      icon={ICON_BY_SETTING[settingName]}
      title={title}
      subtitle={
        isOnline
          ? t(`notificationSettings.${settingName}.body`)
          : t('common.offlineReason')
      }
      trailing={
        <View className="pointer-events-none">
          <Switch
            accessibilityLabel={title}
            color={palette.accent}
            value={isOn}
            disabled={!isOnline}
            onValueChange={toggleSetting}
          />
        </View>
      }
      onPress={toggleSetting}
    />
  );
}
