/** The background class and the content colour of each tinted surface. */
export default {
  neutral: { className: 'bg-neutralContainer', color: 'textMuted' },
  accent: { className: 'bg-accentContainer', color: 'accentText' },
  info: { className: 'bg-infoContainer', color: 'info' },
  success: { className: 'bg-successContainer', color: 'success' },
  warning: { className: 'bg-warningContainer', color: 'warning' },
  error: { className: 'bg-errorContainer', color: 'error' },
};
