import { createContext, useContext } from 'react';
import { THEMES, type Theme } from '../themes';

export const ThemeContext = createContext(THEMES.dark);

export const useTheme = (): Theme => useContext(ThemeContext);
