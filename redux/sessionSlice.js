import { createSlice } from '@reduxjs/toolkit';
import { userDataCleared } from './actions';

const initialState = {
  // Outlives an expired session, to recognize the owner of unsent messages.
  userId: null,
  // Null unless signed in. The token is in secure storage only.
  role: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_, { payload: { userId, role } }) => ({ userId, role }),
    sessionExpired: state => ({ ...state, role: null }),
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
  selectors: {
    selectUserId: state => state.userId,
    selectRole: state => state.role,
    selectHasExpired: state => state.userId !== null && state.role === null,
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectUserId, selectRole, selectHasExpired } =
  sessionSlice.selectors;
export default sessionSlice;
