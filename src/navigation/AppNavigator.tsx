// The stack of the tabs and the screens that open above them.
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ChengyuScreen } from '../screens/library/ChengyuScreen';
import { DeckScreen } from '../screens/library/DeckScreen';
import { GrammarScreen } from '../screens/library/GrammarScreen';
import { WordScreen } from '../screens/library/WordScreen';
import { PasteListScreen } from '../screens/pasteList/PasteListScreen';
import { PracticeRoundScreen } from '../screens/practice/PracticeRoundScreen';
import { EditorScreen } from '../screens/reader/EditorScreen';
import { ReadingScreen } from '../screens/reader/ReadingScreen';
import { WordsToLearnScreen } from '../screens/reader/WordsToLearnScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PALETTES, type Palette } from '../theme/palette';
import { useAppearance } from '../theme/usePalette';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function createTheme(base: Theme, { action, page, ink, rule, alert }: Palette): Theme {
  return {
    ...base,
    colors: {
      primary: action,
      background: page,
      card: page,
      text: ink,
      border: rule,
      notification: alert,
    },
  };
}

const THEMES = {
  light: createTheme(DefaultTheme, PALETTES.light),
  dark: createTheme(DarkTheme, PALETTES.dark),
};

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={THEMES[useAppearance()]}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Reading" component={ReadingScreen} />
        <Stack.Screen name="WordsToLearn" component={WordsToLearnScreen} />
        <Stack.Screen name="Word" component={WordScreen} />
        <Stack.Screen name="Deck" component={DeckScreen} />
        <Stack.Screen name="PasteList" component={PasteListScreen} />
        <Stack.Screen name="Grammar" component={GrammarScreen} />
        <Stack.Screen name="Chengyu" component={ChengyuScreen} />
        <Stack.Screen name="PracticeRound" component={PracticeRoundScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
