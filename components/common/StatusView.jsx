import { View } from 'react-native';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';

/** Empty, error and denied states. `action` holds an AppButton's props. */
export default function StatusView({ icon, title, body, action }) {
  return (
    <View className="grow gap-4">
      <View className="grow items-center justify-center gap-2 px-4 py-6">
        <View className="mb-4 h-32 w-32 items-center justify-center rounded-full bg-accentContainer">
          <View className="h-20 w-20 items-center justify-center rounded-full bg-primary">
            <Icon name={icon} size={36} color="accent" />
          </View>
        </View>
        <AppText role="heading" variant="cardTitle" className="text-center">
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
