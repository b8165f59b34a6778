import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGateSummaryQuery } from '../../hooks/gate';
import routes from '../../navigation/routes';
import { formatNumber } from '../../utils/formatting';
import { AppText, IconButton } from '../common';
import FairSwitcher from './FairSwitcher';
import ModeSwitch from './ModeSwitch';

export default function GateHeader({
  fairId,
  mode,
  onChangeMode,
  dark,
  torchButton,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary } = useGateSummaryQuery(fairId);
  const color = dark ? 'surface' : 'primary';

  return (
    <View>
      <ModeSwitch mode={mode} onChange={onChangeMode} />
      <View className="flex-row items-center py-1 pl-5 pr-2">
        <View className="flex-1">
          <FairSwitcher color={color}>
            <AppText variant="secondary" color={color}>
              {t('gate.insideCount', {
                total: summary ? formatNumber(summary.insideCount) : '–',
              })}
            </AppText>
          </FairSwitcher>
        </View>
        <IconButton
          icon="time-outline"
          color={color}
          label={t('recentScans.title')}
          onPress={() => navigation.navigate(routes.recentScans)}
        />
        {torchButton}
      </View>
    </View>
  );
}
