import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import routes from '../navigation/routes';
import queryKeys from '../services/queryKeys';

// Reads the cache: a rendered query result can lag behind a save.
function hasProfile(queryClient) {
  return Boolean(queryClient.getQueryData(queryKeys.account)?.profile);
}

/**
 * Returns a function that runs `action` if the seeker has a profile. Otherwise
 * it opens the profile form, and runs `action` on return if a profile was saved.
 */
export default function useRequireProfile() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const pendingAction = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    const action = pendingAction.current;
    pendingAction.current = null;
    if (hasProfile(queryClient)) action?.();
  }, [isFocused, queryClient]);

  return action => {
    if (hasProfile(queryClient)) {
      action();
      return;
    }
    pendingAction.current = action;
    navigation.navigate(routes.profileEdit);
  };
}
