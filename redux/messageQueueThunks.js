import { storeMessage } from '../services/chatCache';
import { queryClient } from '../services/queryClient';
import queryKeys from '../services/queryKeys';
import { sendMessage } from '../services/threads';
import {
  messageDequeued,
  messageFailed,
  messageRefused,
} from './messageQueueSlice';
import { selectUserId } from './sessionSlice';

const RETRIED_REFUSAL_CODES = ['rate_limited', 'unauthenticated'];

/** Takes a stored message, from an acknowledgement or from a live event. */
export const receiveMessage = message => (dispatch, getState) => {
  storeMessage(message);
  if (message.senderId === selectUserId(getState())) {
    dispatch(messageDequeued(message.clientId));
  }
};

/** Safe to repeat: the server stores one message for each `clientId`. */
export const sendQueuedMessage = queuedMessage => async dispatch => {
  const { clientId } = queuedMessage;
  try {
    dispatch(receiveMessage(await sendMessage(queuedMessage)));
  } catch ({ code, isTransient }) {
    const isRetried = isTransient || RETRIED_REFUSAL_CODES.includes(code);
    dispatch(
      isRetried ? messageFailed(clientId) : messageRefused({ clientId, code }),
    );
    // A socket outlives its session. The refusal of this request leads to sign-in.
    if (code === 'unauthenticated') {
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
    }
  }
};
