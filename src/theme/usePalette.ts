// Follows the system's light or dark appearance.
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './palette';

export function useAppearance(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour value. Elsewhere, use the role's class name, such as "bg-page". */
export function usePalette(): Palette {
  return PALETTES[useAppearance()];
}
