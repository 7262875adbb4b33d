import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 700;
const NARROW_MAX_WIDTH = 360;
const SHORT_MAX_HEIGHT = 600;

type WindowLayout = {
  /** A tablet, or a phone in landscape: panels stand at the side. */
  isWide: boolean;
  isNarrow: boolean;
  isShort: boolean;
};

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= WIDE_MIN_WIDTH || width > height,
    isNarrow: width < NARROW_MAX_WIDTH,
    isShort: height < SHORT_MAX_HEIGHT,
  };
}
