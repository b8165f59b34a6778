import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsScreenActive from '../../hooks/useIsScreenActive';
import routes from '../../navigation/routes';
import { formatFullName, formatTime } from '../../utils/formatting';
import { Appear, AppText, Icon, Touchable } from '../common';

// Visitors look at this screen, so the next in line must not read a name on it.
const NAME_DURATION_MS = 10000;
// Leaves room for a phone's clock that runs ahead of the server's.
const MAX_NEW_ARRIVAL_AGE_MS = 60000;

/** The latest profile to arrive. Give it a new `key` for each arrival. */
export default function ArrivalLine({ candidate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isActive = useIsScreenActive();
  const { threadId, profile, sharedAt } = candidate;
  const [showsName, setShowsName] = useState(
    () => Date.now() - Date.parse(sharedAt) < MAX_NEW_ARRIVAL_AGE_MS,
  );
  const text = showsName
    ? t('boothCode.newArrival', { name: formatFullName(profile) })
    : t('boothCode.latestArrival', { time: formatTime(sharedAt) });

  useAnnouncement(showsName && isActive && text);
  useEffect(() => {
    const timer = setTimeout(() => setShowsName(false), NAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Appear>
      <Touchable
        aria-label={text}
        className={`mx-4 my-2 min-h-touchTarget flex-row items-center gap-3 rounded-card px-4 py-2 ${showsName ? 'bg-successContainer' : 'bg-surface'}`}
        onPress={() =>
          navigation.navigate(routes.candidateDetail, { threadId })
        }
      >
        <Icon name="checkmark-circle" size={24} color="success" />
        <AppText
          variant={showsName ? 'secondaryStrong' : 'secondary'}
          color={showsName ? 'primary' : 'textMuted'}
          numberOfLines={2}
          className="flex-1"
        >
          {text}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
    </Appear>
  );
}
