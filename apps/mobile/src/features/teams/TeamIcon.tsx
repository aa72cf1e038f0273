import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useLifeAreaColor } from '@/components/theme/ThemeProvider';

const BACKGROUND_ALPHA_HEX = '29';

export function TeamIcon({ size }: { size: number }) {
  const tint = useLifeAreaColor('violet');
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: tint + BACKGROUND_ALPHA_HEX,
      }}
    >
      <Icon name="people" size={size / 2} tint={tint} />
    </View>
  );
}
