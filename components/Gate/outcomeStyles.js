/** The look of each `outcome` of `describeAttempt`. */
export default {
  pending: {
    className: 'bg-primaryRaised',
    color: 'surface',
    icon: 'hourglass-outline',
  },
  success: {
    className: 'bg-success',
    color: 'surface',
    icon: 'checkmark-circle',
  },
  warning: {
    className: 'bg-warningContainer',
    color: 'warning',
    icon: 'warning',
  },
  error: { className: 'bg-error', color: 'surface', icon: 'close-circle' },
};
