import { useNavigation } from '@react-navigation/native';
import routes from '../navigation/routes';

/** Returns a function that opens the screen that a notice is about. */
export default function useOpenNotice() {
  const navigation = useNavigation();

  return ({ kind, fairId, threadId }) => {
    if (threadId) {
      navigation.navigate(routes.chat, { threadId });
    } else if (kind === 'reminder') {
      navigation.navigate(routes.ticket, { fairId });
    } else if (kind === 'exhibitors_published') {
      navigation.navigate(
        routes.tabs,
        { screen: routes.companyList, params: { fairId } },
        { pop: true },
      );
    } else if (fairId) {
      navigation.navigate(routes.fairDetail, { fairId });
    }
  };
}
