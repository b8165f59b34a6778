import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import routes from '../navigation/routes';
import { useAccountQuery } from './account';

/**
 * Returns a function that runs `action` if the seeker has a profile. Otherwise
 * it opens the profile form, and runs `action` on return if a profile was saved.
 */
export default function useRequireProfile() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: account } = useAccountQuery();
  const pendingAction = useRef(null);

  const resumePendingAction = useEffectEvent(() => {
    const action = pendingAction.current;
    pendingAction.current = null;
    if (account?.profile) action?.();
  });

  useEffect(() => {
    if (isFocused) resumePendingAction();
  }, [isFocused]);

  return action => {
    if (account?.profile) {
      action();
      return;
    }
    pendingAction.current = action;
    navigation.navigate(routes.profileEdit);
  };
}
