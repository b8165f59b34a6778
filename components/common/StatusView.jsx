import { View } from 'react-native';
import useIsShortDisplay from '../../hooks/useIsShortDisplay';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';

/** Empty, error and denied states. `action` holds an AppButton's props. */
export default function StatusView({ icon, title, body, action }) {
  const isShort = useIsShortDisplay();
  return (
    <View className="grow gap-4">
      <View
        className={`grow items-center justify-center gap-2 ${isShort ? 'p-0' : 'px-4 py-6'}`}
      >
        <View
          className={`rounded-full bg-accentContainer ${isShort ? 'mb-1 p-3' : 'mb-4 p-6'}`}
        >
          <View
            className={`items-center justify-center rounded-full bg-primary ${isShort ? 'h-14 w-14' : 'h-20 w-20'}`}
          >
            <Icon name={icon} size={isShort ? 26 : 36} color="accent" />
          </View>
        </View>
        <AppText
          role="heading"
          variant={isShort ? 'rowTitle' : 'cardTitle'}
          className="text-center"
        >
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText color="textMuted" className="text-center">
            {body}
          </AppText>
        )}
      </View>
      {action && <AppButton {...action} />}
    </View>
  );
}
