import { createSelector, createSlice } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { userDataCleared } from './actions';

const initialState = {
  // Unacknowledged messages, oldest first. `failureCount` counts transient
  // failures; `refusalCode` is set by a permanent one.
  messages: [],
  draftsByThreadId: {},
};

function updateMessage(state, clientId, getChanges) {
  const message = state.messages.find(entry => entry.clientId === clientId);
  if (message) Object.assign(message, getChanges(message));
}

function removeMessage(state, clientId) {
  state.messages = state.messages.filter(entry => entry.clientId !== clientId);
}

function resetFailureCounts(state) {
  state.messages = state.messages.map(message =>
    message.failureCount > 0 ? { ...message, failureCount: 0 } : message,
  );
}

const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    draftChanged(state, { payload: { threadId, text } }) {
      if (text) state.draftsByThreadId[threadId] = text;
      else delete state.draftsByThreadId[threadId];
    },
    messageQueued: {
      prepare: ({ threadId, text }) => ({
        payload: {
          threadId,
          text,
          clientId: randomUUID(),
          queuedAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload }) {
        state.messages.push({ ...payload, failureCount: 0, refusalCode: null });
        delete state.draftsByThreadId[payload.threadId];
      },
    },
    messageDequeued: (state, { payload: clientId }) =>
      removeMessage(state, clientId),
    messageFailed: (state, { payload: clientId }) =>
      updateMessage(state, clientId, ({ failureCount }) => ({
        failureCount: failureCount + 1,
      })),
    messageRefused: (state, { payload: { clientId, code } }) =>
      updateMessage(state, clientId, () => ({ refusalCode: code })),
    messageRetried(state, { payload: clientId }) {
      updateMessage(state, clientId, () => ({ refusalCode: null }));
      resetFailureCounts(state);
    },
    messageReturnedToDraft(state, { payload: { clientId, threadId, text } }) {
      const draft = state.draftsByThreadId[threadId];
      state.draftsByThreadId[threadId] = draft ? `${text}\n${draft}` : text;
      removeMessage(state, clientId);
    },
    queueResumed: resetFailureCounts,
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, () => initialState),
  selectors: {
    selectQueuedMessages: state => state.messages,
    selectThreadQueue: createSelector(
      [state => state.messages, (_, threadId) => threadId],
      (messages, threadId) =>
        messages.filter(message => message.threadId === threadId),
    ),
    /** The oldest message of any thread that a refusal has not stopped. */
    selectNextMessage: ({ messages }) =>
      messages.find(
        ({ threadId }) =>
          !messages.some(
            message => message.threadId === threadId && message.refusalCode,
          ),
      ),
    selectDraft: (state, threadId) => state.draftsByThreadId[threadId] ?? '',
    selectHasDraft: state => Object.keys(state.draftsByThreadId).length > 0,
  },
});

export const {
  draftChanged,
  messageQueued,
  messageDequeued,
  messageFailed,
  messageRefused,
  messageRetried,
  messageReturnedToDraft,
  queueResumed,
} = messageQueueSlice.actions;
export const {
  selectQueuedMessages,
  selectThreadQueue,
  selectNextMessage,
  selectDraft,
  selectHasDraft,
} = messageQueueSlice.selectors;
export default messageQueueSlice;
