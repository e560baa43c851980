import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import { useAccount, usePendingMemberCount } from '../hooks';
import { AutomationListScreen } from '../screens/resident/automations/AutomationListScreen';
import { CommunityNoticeButton } from '../screens/resident/community/CommunityNoticeButton';
import { CommunityScreen } from '../screens/resident/community/CommunityScreen';
import { DashboardHeader } from '../screens/resident/dashboard/DashboardHeader';
import { DashboardScreen } from '../screens/resident/dashboard/DashboardScreen';
import { ServicesScreen } from '../screens/resident/services/ServicesScreen';
import { SettingsScreen } from '../screens/resident/settings/SettingsScreen';
import { fontFamilies, spacing, textStyles, useThemeColors } from '../theme';
import { canControlHome } from '../utils/accountAccess';
import type { IconName } from '../utils/appearances';
import type { TabRouteParams } from './routeParams';
import { ScreenFrame } from './ScreenFrame';

const Tab = createBottomTabNavigator<TabRouteParams>();

const tabBarHeight = 60;

function buildIconOptions(
  focusedIcon: IconName,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={24}
        color={focused ? 'brand' : 'textSecondary'}
      />
    ),
  };
}

const tabOptions: Record<keyof TabRouteParams, BottomTabNavigationOptions> = {
  Dashboard: {
    ...buildIconOptions('home-variant', 'home-variant-outline'),
    header: () => <DashboardHeader />,
  },
  Automations: buildIconOptions('lightning-bolt', 'lightning-bolt-outline'),
  Services: buildIconOptions('view-grid', 'view-grid-outline'),
  Community: {
    ...buildIconOptions('forum', 'forum-outline'),
    headerRight: () => <CommunityNoticeButton />,
  },
  Settings: buildIconOptions(
    'dots-horizontal-circle',
    'dots-horizontal-circle-outline',
  ),
};

function renderTabFrame({ children }: { children: ReactNode }) {
  return <ScreenFrame hasTabBar>{children}</ScreenFrame>;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const pendingMemberCount = usePendingMemberCount();

  return (
    <Tab.Navigator
      screenLayout={renderTabFrame}
      screenOptions={({ route }) => ({
        title: t(`titles.${route.name}`),
        headerTitleAlign: 'left',
        headerTitleAllowFontScaling: false,
        headerTitleStyle: textStyles.tabTitle,
        headerTitleContainerStyle: styles.headerTitle,
        headerRightContainerStyle: styles.headerRight,
        headerShadowVisible: false,
        tabBarAccessibilityLabel: t(`titles.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: {
          color: colors.textOnBrand,
          fontFamily: fontFamilies.semiBold,
          fontSize: 12,
          end: -8,
        },
        tabBarStyle: { height: tabBarHeight + insets.bottom },
        ...tabOptions[route.name],
      })}
    >
      {canControlHome(account) && (
        <>
          <Tab.Screen name="Dashboard" component={DashboardScreen} />
          <Tab.Screen name="Automations" component={AutomationListScreen} />
          <Tab.Screen name="Services" component={ServicesScreen} />
        </>
      )}
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ tabBarBadge: pendingMemberCount || undefined }}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  headerTitle: { marginHorizontal: spacing.gutter },
  headerRight: { paddingRight: 8 },
  // The negative margin returns the item's padding, which the longest label needs at 320 wide.
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 10.5,
    lineHeight: 16,
    marginHorizontal: -5,
    maxWidth: 72,
  },
});
