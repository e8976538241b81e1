// The five bottom tabs.
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LineIcon, type LineIconName } from '../components/LineIcon';
import { useMessages } from '../i18n/useMessages';
import { LibraryTab } from '../screens/library/LibraryTab';
import { PracticeTab } from '../screens/practice/PracticeTab';
import { ReaderTab } from '../screens/reader/ReaderTab';
import { SettingsTab } from '../screens/settings/SettingsTab';
import { TodayTab } from '../screens/today/TodayTab';
import { FONTS } from '../theme/typography';
import { usePalette } from '../theme/usePalette';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();
/** The default height clips the descenders of the labels. */
const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: LineIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <LineIcon name={icon} color={focused ? 'action' : 'inkFaint'} />,
  };
}

export function TabNavigator(): ReactElement {
  const { tabs } = useMessages().common;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.inkFaint,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Today"
        component={TodayTab}
        options={createTabOptions(tabs.today, 'calendar')}
      />
      <Tabs.Screen
        name="Reader"
        component={ReaderTab}
        options={createTabOptions(tabs.reader, 'book')}
      />
      <Tabs.Screen
        name="Library"
        component={LibraryTab}
        options={createTabOptions(tabs.library, 'cards')}
      />
      <Tabs.Screen
        name="Practice"
        component={PracticeTab}
        options={createTabOptions(tabs.practice, 'target')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsTab}
        options={createTabOptions(tabs.settings, 'sliders')}
      />
    </Tabs.Navigator>
  );
}
