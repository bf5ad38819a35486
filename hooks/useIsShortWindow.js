import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 660;

/** Tests whether a full-size illustration would push a screen's actions out of view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
