import { useUnreadQuery } from '../hooks/threads';
import useCandidateSync from '../hooks/useCandidateSync';
import useChatSync from '../hooks/useChatSync';
import useNoticeSync from '../hooks/useNoticeSync';
import useSessionSync from '../hooks/useSessionSync';
import BoothCodeScreen from '../screens/BoothCodeScreen';
import CandidateDetailScreen from '../screens/CandidateDetailScreen';
import CandidateListScreen from '../screens/CandidateListScreen';
import ChatScreen from '../screens/ChatScreen';
import StaffAccountScreen from '../screens/StaffAccountScreen';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';
import routes from './routes';

const TABS = [
  {
    name: routes.boothCode,
    component: BoothCodeScreen,
    titleKey: 'tabs.boothCode',
    iconName: 'qr-code',
  },
  {
    name: routes.candidateList,
    component: CandidateListScreen,
    titleKey: 'tabs.candidates',
    iconName: 'people',
    showsUnread: true,
  },
  {
    name: routes.staffAccount,
    component: StaffAccountScreen,
    titleKey: 'tabs.account',
    iconName: 'settings',
  },
];

function CompanyStaffTabs() {
  const { data: unread } = useUnreadQuery();
  return <RoleTabs tabs={TABS} unreadCount={unread?.messageCount} />;
}

const SCREENS = {
  [routes.tabs]: CompanyStaffTabs,
  [routes.candidateDetail]: CandidateDetailScreen,
  [routes.chat]: ChatScreen,
};

export default function CompanyStaffNavigator() {
  useSessionSync();
  useCandidateSync();
  useChatSync();
  useNoticeSync();
  return <RoleStack screens={SCREENS} />;
}
