import { useWindowDimensions } from 'react-native';

/** Returns the `numberOfLines` that holds at the system's text size what one line holds at 100%. */
export function useScaledLineCount(): number {
  return Math.round(useWindowDimensions().fontScale);
}
