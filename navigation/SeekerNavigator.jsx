import { useSelector } from 'react-redux';
import { useAccountQuery } from '../hooks/account';
import { useUnreadQuery } from '../hooks/threads';
import useChatSync from '../hooks/useChatSync';
import useNoticeSync from '../hooks/useNoticeSync';
import useSessionSync from '../hooks/useSessionSync';
import useTicketSync from '../hooks/useTicketSync';
import { selectIsProfileSetupPostponed } from '../redux/preferencesSlice';
import BookmarkListScreen from '../screens/BookmarkListScreen';
import BoothScannerScreen from '../screens/BoothScannerScreen';
import ChatScreen from '../screens/ChatScreen';
import CompanyDetailScreen from '../screens/CompanyDetailScreen';
import CompanyListScreen from '../screens/CompanyListScreen';
import DataUseScreen from '../screens/DataUseScreen';
import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import FairDetailScreen from '../screens/FairDetailScreen';
import FairListScreen from '../screens/FairListScreen';
import MyPageScreen from '../screens/MyPageScreen';
import NoticeListScreen from '../screens/NoticeListScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import PointsScreen from '../screens/PointsScreen';
import ProfileEditScreen from '../screens/ProfileEditScreen';
import ProfileSetupScreen from '../screens/ProfileSetupScreen';
import ReservationConfirmScreen from '../screens/ReservationConfirmScreen';
import ReservationListScreen from '../screens/ReservationListScreen';
import ThreadListScreen from '../screens/ThreadListScreen';
import TicketScreen from '../screens/TicketScreen';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';
import routes from './routes';

const TABS = [
  {
    name: routes.fairList,
    component: FairListScreen,
    titleKey: 'tabs.fairs',
    iconName: 'calendar',
  },
  {
    name: routes.companyList,
    component: CompanyListScreen,
    titleKey: 'tabs.companies',
    iconName: 'business',
  },
  {
    name: routes.threadList,
    component: ThreadListScreen,
    titleKey: 'tabs.messages',
    iconName: 'chatbubbles',
    showsUnread: true,
  },
  {
    name: routes.points,
    component: PointsScreen,
    titleKey: 'tabs.points',
    iconName: 'gift',
  },
  {
    name: routes.myPage,
    component: MyPageScreen,
    titleKey: 'tabs.myPage',
    iconName: 'person',
  },
];

function SeekerTabs() {
  const { data: unread } = useUnreadQuery();
  return <RoleTabs tabs={TABS} unreadCount={unread?.messageCount} />;
}

const SCREENS = {
  [routes.tabs]: SeekerTabs,
  [routes.fairDetail]: FairDetailScreen,
  [routes.reservationConfirm]: ReservationConfirmScreen,
  [routes.ticket]: TicketScreen,
  [routes.boothScanner]: BoothScannerScreen,
  [routes.companyDetail]: CompanyDetailScreen,
  [routes.chat]: ChatScreen,
  [routes.noticeList]: NoticeListScreen,
  [routes.profileEdit]: ProfileEditScreen,
  [routes.reservationList]: ReservationListScreen,
  [routes.bookmarkList]: BookmarkListScreen,
  [routes.notificationSettings]: NotificationSettingsScreen,
  [routes.dataUse]: DataUseScreen,
  [routes.deleteAccount]: DeleteAccountScreen,
};

const SETUP_SCREENS = { [routes.profileSetup]: ProfileSetupScreen };

export default function SeekerNavigator() {
  useSessionSync();
  useTicketSync();
  useChatSync();
  useNoticeSync();
  const { data: account } = useAccountQuery();
  const isSetupPostponed = useSelector(selectIsProfileSetupPostponed);
  const needsSetup = account?.profile === null && !isSetupPostponed;

  return <RoleStack screens={needsSetup ? SETUP_SCREENS : SCREENS} />;
}
