import { View } from 'react-native';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, dark }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${dark ? 'bg-primaryRaised' : 'bg-divider'}`}
    >
      <View
        className="h-2 rounded-full bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
