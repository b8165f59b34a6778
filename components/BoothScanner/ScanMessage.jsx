import { View } from 'react-native';
import { Appear, AppText, Icon } from '../common';

/** The card below the viewfinder. `leading` replaces the icon. */
export default function ScanMessage({
  icon,
  leading,
  title,
  body,
  isError,
  children,
}) {
  return (
    <Appear>
      <View
        role={isError ? 'alert' : 'status'}
        className={`mx-4 mb-4 min-h-24 justify-center gap-3 rounded-sheet p-4 ${isError ? 'bg-error' : 'bg-primaryRaised'}`}
      >
        <View className="flex-row items-center gap-3">
          {leading ?? (
            <Icon
              name={icon}
              size={32}
              color={isError ? 'surface' : 'accent'}
            />
          )}
          <View className="flex-1 gap-0.5">
            <AppText variant="rowTitle" color="surface">
              {title}
            </AppText>
            <AppText
              variant="secondary"
              color={isError ? 'surface' : 'textMutedInverse'}
            >
              {body}
            </AppText>
          </View>
        </View>
        {children}
      </View>
    </Appear>
  );
}
