import { useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import routes from '../navigation/routes';
import { registerDevice } from '../redux/notificationThunks';
import { selectUserId } from '../redux/sessionSlice';
import queryKeys from '../services/queryKeys';
import useAdapters from './useAdapters';
import useIsOnline from './useIsOnline';
import useNotificationPrompt from './useNotificationPrompt';
import useOpenNotice from './useOpenNotice';
import useSocketEvent from './useSocketEvent';

/** Raises notifications, and follows taps on them. Call it above the navigator. */
export default function useNoticeSync() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const rootNavigation = useNavigation();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const isOnline = useIsOnline();
  const openNotice = useOpenNotice();
  const promptForNotifications = useNotificationPrompt();

  function isChatDisplayed(threadId) {
    const route = rootNavigation.getCurrentRoute();
    return (
      focusManager.isFocused() &&
      route?.name === routes.chat &&
      route.params.threadId === threadId
    );
  }

  function invalidateNoticeQueries({ fairId }) {
    const fairKeys = fairId
      ? [queryKeys.fairs, queryKeys.reservations, queryKeys.exhibits(fairId)]
      : [];
    [queryKeys.notices, ...fairKeys].forEach(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    );
  }

  useSocketEvent('notice:new', ({ title, body, ...notice }) => {
    invalidateNoticeQueries(notice);
    if (isChatDisplayed(notice.threadId)) return;
    notifications.presentNotification({
      // A thread has one notification, which reading the thread dismisses.
      identifier: notice.threadId ?? notice.id,
      title,
      body,
      data: { ...notice, userId },
    });
  });

  // Only company staff receive this event.
  useSocketEvent('candidate:update', promptForNotifications);

  // A push vendor's notification has no `userId`: it follows the push token.
  const handleTap = useEffectEvent(({ userId: recipientId, ...notice }) => {
    if (!recipientId || recipientId === userId) openNotice(notice);
  });
  useEffect(
    () => notifications.subscribeToTaps(data => handleTap(data ?? {})),
    [notifications],
  );

  const channelName = t('notices.channelName');
  useEffect(() => {
    notifications.configurePresentation(channelName);
  }, [notifications, channelName]);

  useEffect(() => {
    if (!isOnline) return undefined;
    dispatch(registerDevice());
    // The permission can be granted in the phone's settings.
    return focusManager.subscribe(isFocused => {
      if (isFocused) dispatch(registerDevice());
    });
  }, [isOnline, dispatch]);
}
