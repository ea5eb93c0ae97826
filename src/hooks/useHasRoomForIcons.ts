import {useWindowDimensions} from 'react-native';

/** At a font scale of 1. */
const MIN_WINDOW_WIDTH = 220;

/** False when text is so large that a row's decorative icons would force words to break. */
export const useHasRoomForIcons = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale;
};
