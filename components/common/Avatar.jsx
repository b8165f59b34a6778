import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { avatarTints, palette } from '../../constants/theme';
import { resolveServerUrl } from '../../services/httpClient';
import { getInitial } from '../../utils/text';
import AppText from './AppText';

function getTint(id) {
  return avatarTints[parseInt(id.slice(0, 8), 16) % avatarTints.length];
}

/** A logo, or an initial on a tint. Takes a company's fields; `round` is for people. */
export default function Avatar({ id, name, logoUrl, size = 48, round }) {
  const [failedUrl, setFailedUrl] = useState(null);
  const tint = getTint(id);
  const hasLogo = Boolean(logoUrl) && logoUrl !== failedUrl;

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: round ? size / 2 : size / 4,
        backgroundColor: hasLogo ? palette.surface : tint.background,
      }}
    >
      {hasLogo ? (
        <Image
          alt=""
          source={resolveServerUrl(logoUrl)}
          recyclingKey={logoUrl}
          contentFit="contain"
          style={{ width: size, height: size }}
          onError={() => setFailedUrl(logoUrl)}
        />
      ) : (
        <AppText
          variant="cardTitle"
          allowFontScaling={false}
          style={{
            color: tint.text,
            fontSize: size * 0.42,
            lineHeight: size * 0.6,
          }}
        >
          {getInitial(name)}
        </AppText>
      )}
    </View>
  );
}
