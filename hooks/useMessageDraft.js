import { useDispatch, useSelector } from 'react-redux';
import apiRules from '../constants/apiRules.json';
import {
  draftChanged,
  messageQueued,
  selectDraft,
} from '../redux/messageQueueSlice';
import { countCodePoints } from '../utils/text';
import useNotificationPrompt from './useNotificationPrompt';

const COUNTER_THRESHOLD = apiRules.maxMessageLength * 0.9;

/** The thread's stored draft, and whether it can be sent. */
export default function useMessageDraft(threadId) {
  const dispatch = useDispatch();
  const text = useSelector(state => selectDraft(state, threadId));
  const promptForNotifications = useNotificationPrompt();
  const length = countCodePoints(text);
  const isTooLong = length > apiRules.maxMessageLength;

  return {
    text,
    length,
    isTooLong,
    isNearLimit: length >= COUNTER_THRESHOLD,
    canSend: text.trim() !== '' && !isTooLong,
    changeText: newText => dispatch(draftChanged({ threadId, text: newText })),
    sendDraft() {
      dispatch(messageQueued({ threadId, text }));
      promptForNotifications();
    },
  };
}
