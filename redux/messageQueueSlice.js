import { createSlice } from '@reduxjs/toolkit';
import { userDataCleared } from './actions';

const initialState = { messages: [], draftsByThreadId: {} };

const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
  selectors: {
    selectQueuedMessages: state => state.messages,
  },
});

export const { selectQueuedMessages } = messageQueueSlice.selectors;
export default messageQueueSlice;
