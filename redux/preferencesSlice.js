import { createSlice } from '@reduxjs/toolkit';
import { userDataCleared } from './actions';

const initialState = {
  // Null follows the phone's language.
  language: null,
  isProfileSetupPostponed: false,
  isNotificationPermissionRequested: false,
  // The fair that staff chose, when several are held on one date.
  staffFairId: null,
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen: (state, { payload }) => ({ ...state, language: payload }),
    profileSetupPostponed: state => ({
      ...state,
      isProfileSetupPostponed: true,
    }),
    notificationPermissionRequested: state => ({
      ...state,
      isNotificationPermissionRequested: true,
    }),
    staffFairChosen: (state, { payload }) => ({
      ...state,
      staffFairId: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, ({ language }) => ({
      ...initialState,
      language,
    })),
  selectors: {
    selectLanguage: state => state.language,
    selectIsProfileSetupPostponed: state => state.isProfileSetupPostponed,
    selectIsNotificationPermissionRequested: state =>
      state.isNotificationPermissionRequested,
    selectStaffFairId: state => state.staffFairId,
  },
});

export const {
  languageChosen,
  notificationPermissionRequested,
  profileSetupPostponed,
  staffFairChosen,
} = preferencesSlice.actions;
export const {
  selectLanguage,
  selectIsProfileSetupPostponed,
  selectIsNotificationPermissionRequested,
  selectStaffFairId,
} = preferencesSlice.selectors;
export default preferencesSlice;
