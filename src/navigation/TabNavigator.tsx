import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useShareIn } from '@/hooks/useShareIn';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useTheme } from '@/theme/ThemeScope';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 54;

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} tone={focused ? 'accent' : 'muted'} size={24} />,
  };
}

/** The bottom of the stack. It is always mounted, so it also hosts the app-wide listeners. */
export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEntitlementRefresh();
  useShareIn();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions(House)} />
      <Tabs.Screen name="History" component={HistoryScreen} options={createTabOptions(History)} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(Settings)}
      />
    </Tabs.Navigator>
  );
}
