import { createSlice } from '@reduxjs/toolkit';
import { userDataCleared } from './actions';

const initialState = {
  // Null follows the phone's language.
  language: null,
  isProfileSetupPostponed: false,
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
    selectStaffFairId: state => state.staffFairId,
  },
});

export const { languageChosen, profileSetupPostponed, staffFairChosen } =
  preferencesSlice.actions;
export const {
  selectLanguage,
  selectIsProfileSetupPostponed,
  selectStaffFairId,
} = preferencesSlice.selectors;
export default preferencesSlice;
