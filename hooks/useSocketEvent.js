import { useEffect, useEffectEvent } from 'react';
import { subscribeToEvent } from '../services/socketClient';

export default function useSocketEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => subscribeToEvent(eventName, payload => handleEvent(payload)),
    [eventName],
  );
}
