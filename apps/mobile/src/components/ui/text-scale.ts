import { useWindowDimensions } from 'react-native';

/** The width that a row needs at the usual text size, to keep its parts side by side. */
const roomyWidth = 260;

/** The user's text size, as a multiple of the usual one. */
export const useTextScale = (most = Infinity) => Math.min(most, useWindowDimensions().fontScale);

/** Whether text is so large for this screen that rows should stack their parts. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < roomyWidth;
}
