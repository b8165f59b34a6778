import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { queueResumed, selectNextMessage } from '../redux/messageQueueSlice';
import { receiveMessage, sendQueuedMessage } from '../redux/messageQueueThunks';
import { storeThread } from '../services/chatCache';
import useSocketEvent from './useSocketEvent';

const RETRY_STEP_MS = 2000;
const MAX_RETRY_DELAY_MS = 20000;

/** Applies live chat events, and sends the queue one message at a time. */
export default function useChatSync() {
  const dispatch = useDispatch();
  const nextMessage = useSelector(selectNextMessage);

  useSocketEvent('message:new', message => dispatch(receiveMessage(message)));
  useSocketEvent('thread:update', storeThread);
  useSocketEvent('connect', () => dispatch(queueResumed()));

  // Every outcome of an attempt changes `nextMessage`, which starts the next one.
  useEffect(() => {
    if (!nextMessage) return undefined;
    const timer = setTimeout(
      () => dispatch(sendQueuedMessage(nextMessage)),
      Math.min(nextMessage.failureCount * RETRY_STEP_MS, MAX_RETRY_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [nextMessage, dispatch]);
}
