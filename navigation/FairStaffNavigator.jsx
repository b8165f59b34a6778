import useGateSync from '../hooks/useGateSync';
import useSessionSync from '../hooks/useSessionSync';
import GateScannerScreen from '../screens/GateScannerScreen';
import RecentScansScreen from '../screens/RecentScansScreen';
import StaffAccountScreen from '../screens/StaffAccountScreen';
import TodayScreen from '../screens/TodayScreen';
import VisitorListScreen from '../screens/VisitorListScreen';
import RoleStack from './RoleStack';
import RoleTabs from './RoleTabs';
import routes from './routes';

const TABS = [
  {
    name: routes.gateScanner,
    component: GateScannerScreen,
    titleKey: 'tabs.gate',
    iconName: 'scan',
  },
  {
    name: routes.visitorList,
    component: VisitorListScreen,
    titleKey: 'tabs.visitors',
    iconName: 'search',
  },
  {
    name: routes.today,
    component: TodayScreen,
    titleKey: 'tabs.today',
    iconName: 'stats-chart',
  },
  {
    name: routes.staffAccount,
    component: StaffAccountScreen,
    titleKey: 'tabs.account',
    iconName: 'settings',
  },
];

function FairStaffTabs() {
  return <RoleTabs tabs={TABS} />;
}

const SCREENS = {
  [routes.tabs]: FairStaffTabs,
  [routes.recentScans]: RecentScansScreen,
};

export default function FairStaffNavigator() {
  useSessionSync();
  useGateSync();
  return <RoleStack screens={SCREENS} />;
}
