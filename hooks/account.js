import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  END_SESSION_KEY,
  endSession,
  startSession,
} from '../redux/sessionThunks';
import {
  deleteAccount,
  fetchAccount,
  requestSignInCode,
  revokeSession,
  saveProfile,
  updateAccount,
  uploadLogo,
  verifySignInCode,
} from '../services/account';
import ApiError from '../services/ApiError';
import queryKeys from '../services/queryKeys';
import useAdapters from './useAdapters';

export function useAccountQuery() {
  return useQuery({ queryKey: queryKeys.account, queryFn: fetchAccount });
}

export function useRequestCodeMutation() {
  const { language } = useTranslation().i18n;
  return useMutation({
    mutationFn: email => requestSignInCode({ email, language }),
  });
}

export function useSignInMutation() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: verifySignInCode,
    onSuccess: session => dispatch(startSession(session)),
  });
}

function useEndSessionMutation(mutationFn) {
  const dispatch = useDispatch();
  return useMutation({
    mutationKey: END_SESSION_KEY,
    mutationFn,
    // A request that the user abandons must not affect a later session expiry.
    gcTime: 0,
    onSuccess: () => dispatch(endSession()),
  });
}

export function useSignOutMutation() {
  return useEndSessionMutation(revokeSession);
}

export function useDeleteAccountMutation() {
  return useEndSessionMutation(deleteAccount);
}

/** Returns a function that merges saved `fields` into the cached account. */
function useAccountMerge() {
  const queryClient = useQueryClient();
  return async fields => {
    // A read that started before the write would restore the previous values.
    await queryClient.cancelQueries({ queryKey: queryKeys.account });
    queryClient.setQueryData(
      queryKeys.account,
      account => account && { ...account, ...fields },
    );
  };
}

export function useUpdateAccountMutation() {
  const mergeAccount = useAccountMerge();
  return useMutation({
    mutationFn: updateAccount,
    scope: { id: 'account' },
    // The reply's other fields can predate a concurrent profile or logo write.
    onSuccess: (_, changes) => mergeAccount(changes),
  });
}

export function useSaveProfileMutation() {
  const mergeAccount = useAccountMerge();
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: profile => mergeAccount({ profile }),
  });
}

/** Picks and uploads a logo. Resolves to the company, or null when cancelled. */
export function useReplaceLogoMutation() {
  const { imagePicker } = useAdapters();
  const mergeAccount = useAccountMerge();
  return useMutation({
    mutationFn: async () => {
      const file = await imagePicker.pickImage().catch(error => {
        throw new ApiError({ code: 'invalid_image', message: error.message });
      });
      return file && uploadLogo(file);
    },
    onSuccess: company => company && mergeAccount({ company }),
  });
}
