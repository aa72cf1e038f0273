import { LIFE_AREA_COLORS } from '@longarc/core/rows/lifeArea';
import { View } from 'react-native';

import { Text } from './Text';
import { useLifeAreaColor } from './theme/ThemeProvider';

/** Shows the initial of `name`, on a colour that follows from the name. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = useLifeAreaColor(LIFE_AREA_COLORS[checksum % LIFE_AREA_COLORS.length]);
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Text
        weight="bold"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
