import { openSettings } from 'expo-linking';

export default { openSettings };
