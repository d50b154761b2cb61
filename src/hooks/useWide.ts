import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../themes';

export const useWide = (): boolean => useWindowDimensions().width >= WIDTH.wide;

const SHORT_HEIGHT = 760;

/** Whether ornaments must give way, for a form to fit. */
export const useShort = (): boolean =>
  useWindowDimensions().height < SHORT_HEIGHT;
