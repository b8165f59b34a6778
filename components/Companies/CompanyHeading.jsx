import { View } from 'react-native';
import { AppText, Avatar } from '../common';

const MAX_LARGE_NAME_LENGTH = 20;

/** The logo and the full name, with `children` below the name. */
export default function CompanyHeading({ company, avatarSize, children }) {
  const isLongName = company.name.length > MAX_LARGE_NAME_LENGTH;
  return (
    <View className="flex-row gap-3">
      <Avatar {...company} size={avatarSize} />
      <View className="flex-1 justify-center gap-1">
        <AppText role="heading" variant={isLongName ? 'rowTitle' : 'cardTitle'}>
          {company.name}
        </AppText>
        {children}
      </View>
    </View>
  );
}
