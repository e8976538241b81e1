// Defines the colour variables that class names such as "bg-page" refer to.
import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { PALETTES, type Palette } from './palette';
import { useAppearance } from './usePalette';

function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([role, color]) => [`--${role}`, color])),
  );
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

/** A modal is a separate view hierarchy, so it needs a scope of its own. */
export function PaletteScope(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} style={VARIABLES[useAppearance()]} />;
}
