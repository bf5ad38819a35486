import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** Returns the window width divided by the font scale, which is the room that text has. */
export function useScaledWindowWidth() {
  return useWindowDimensions().width / useFontScale();
}
