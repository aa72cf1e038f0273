import Svg from 'react-native-svg';

import { Arc } from './progress/Arc';
import { DARK_COLORS } from './theme/colors';

/** The two arcs: a session inside, and the goal that it adds to outside. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Arc center={50} radius={45} strokeWidth={9} fraction={0.78} tint={DARK_COLORS.highlight} />
      <Arc center={50} radius={25} strokeWidth={15} fraction={0.55} />
    </Svg>
  );
}
