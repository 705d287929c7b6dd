import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useShareIn } from '@/hooks/useShareIn';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { useTheme } from '@/theme/ThemeScope';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHTS = { regular: 54, landscapePhone: 45 };
const LABEL_LINE_HEIGHT = 14;

/** Android scales the labels with the font. iOS keeps them small and enlarges one on a long press. */
function useTabBarHeight(): number {
  const { fontScale } = useWindowDimensions();
  const { isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const labelScale = Platform.OS === 'android' ? Math.max(fontScale, 1) : 1;
  const baseHeight = isShort ? TAB_BAR_HEIGHTS.landscapePhone : TAB_BAR_HEIGHTS.regular;
  return baseHeight + LABEL_LINE_HEIGHT * (labelScale - 1) + insets.bottom;
}

function createTabOptions(icon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} tone={focused ? 'accent' : 'muted'} size={24} />,
  };
}

/** The bottom of the stack. It is always mounted, so it also hosts the app-wide listeners. */
export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const tabBarHeight = useTabBarHeight();
  useEntitlementRefresh();
  useShareIn();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: tabBarHeight },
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
