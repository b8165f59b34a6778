import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ErrorCallout, ListRow, SectionTitle } from '../components/common';
import { endSession, startSession } from '../redux/sessionThunks';
import { httpClient } from '../services/httpClient';
import useDevList from './useDevList';

export default function LoginSection({ onDone }) {
  const dispatch = useDispatch();
  const logins = useDevList('logins');
  const signIn = useMutation({
    mutationFn: email => httpClient.post('/dev/sign-in', { email }),
    onSuccess: async session => {
      onDone();
      await dispatch(endSession());
      await dispatch(startSession(session));
    },
  });

  return (
    <View>
      <SectionTitle>Sign in as</SectionTitle>
      <ErrorCallout error={signIn.error} />
      {logins.map(({ email, label }) => (
        <ListRow
          key={email}
          title={email}
          subtitle={label}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </View>
  );
}
