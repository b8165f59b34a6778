import useAnnouncement from '../../hooks/useAnnouncement';
import { formatError } from '../../utils/formatting';
import Callout from './Callout';

/** Shows and announces a failed write. Renders nothing without `error`. */
export default function ErrorCallout({ error }) {
  const text = error && formatError(error);
  useAnnouncement(text);
  if (!text) return null;
  return <Callout role="alert" tone="error" icon="alert-circle" text={text} />;
}
