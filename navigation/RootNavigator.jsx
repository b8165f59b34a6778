import { useSelector } from 'react-redux';
import { selectRole } from '../redux/sessionSlice';
import SignInScreen from '../screens/SignInScreen';
import CompanyStaffNavigator from './CompanyStaffNavigator';
import FairStaffNavigator from './FairStaffNavigator';
import RoleStack from './RoleStack';
import routes from './routes';
import SeekerNavigator from './SeekerNavigator';

const NAVIGATOR_BY_ROLE = {
  seeker: SeekerNavigator,
  company_staff: CompanyStaffNavigator,
  fair_staff: FairStaffNavigator,
};

const SIGNED_OUT_SCREENS = { [routes.signIn]: SignInScreen };

export default function RootNavigator() {
  const Navigator = NAVIGATOR_BY_ROLE[useSelector(selectRole)];
  return Navigator ? <Navigator /> : <RoleStack screens={SIGNED_OUT_SCREENS} />;
}
