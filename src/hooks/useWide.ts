import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../themes';

export const useWide = (): boolean => useWindowDimensions().width >= WIDTH.wide;
