import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { endSession, startSession } from '../redux/sessionThunks';
import {
  deleteAccount,
  fetchAccount,
  requestSignInCode,
  revokeSession,
  saveProfile,
  updateAccount,
  verifySignInCode,
} from '../services/account';
import queryKeys from '../services/queryKeys';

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

export function useSignOutMutation() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: revokeSession,
    onSuccess: () => dispatch(endSession()),
  });
}

export function useDeleteAccountMutation() {
  const dispatch = useDispatch();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => dispatch(endSession()),
  });
}

export function useUpdateAccountMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    scope: { id: 'account' },
    onSuccess: account => queryClient.setQueryData(queryKeys.account, account),
  });
}

export function useSaveProfileMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: profile =>
      queryClient.setQueryData(
        queryKeys.account,
        account => account && { ...account, profile },
      ),
  });
}
