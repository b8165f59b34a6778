import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  messageDequeued,
  messageRetried,
  messageReturnedToDraft,
} from '../../redux/messageQueueSlice';
import { AppButton, ErrorCallout, Sheet } from '../common';
import Bubble from './Bubble';

/** Says why the server refused a queued message, and asks what to do with it. */
export default function RefusalSheet({ message, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function applyAction(action) {
    dispatch(action);
    onDismiss();
  }

  const footer = (
    <>
      <AppButton
        label={t('common.retry')}
        onPress={() => applyAction(messageRetried(message.clientId))}
      />
      <AppButton
        label={t('chat.returnToDraft')}
        variant="text"
        onPress={() => applyAction(messageReturnedToDraft(message))}
      />
      <AppButton
        label={t('chat.discardMessage')}
        variant="dangerText"
        onPress={() => applyAction(messageDequeued(message.clientId))}
      />
    </>
  );

  return (
    <Sheet title={t('chat.refusedTitle')} footer={footer} onDismiss={onDismiss}>
      <ErrorCallout error={{ code: message.refusalCode }} />
      <Bubble text={message.text} variant="queued" />
    </Sheet>
  );
}
