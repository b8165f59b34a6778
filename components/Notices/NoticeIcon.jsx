import { ToneIcon } from '../common';

const MESSAGE_STYLE = { icon: 'chatbubbles', tone: 'info' };

const STYLE_BY_KIND = {
  reminder: { icon: 'ticket', tone: 'success' },
  exhibitors_published: { icon: 'business', tone: 'accent' },
  fair_date_changed: { icon: 'calendar', tone: 'warning' },
  fair_cancelled: { icon: 'close-circle', tone: 'error' },
};

export default function NoticeIcon({ kind }) {
  return <ToneIcon {...(STYLE_BY_KIND[kind] ?? MESSAGE_STYLE)} />;
}
