import {
  type BottomTabBarButtonProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArchiveScreen } from '@/features/archive/ArchiveScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { useUncelebratedStage } from '@/features/partner/queries';
import { RaiseScreen } from '@/features/raise/RaiseScreen';
import { useReminderTaps } from '@/features/reminders/useReminderTaps';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import type { TabParamList } from '@/shared/navigation/routes';
import { radii } from '@/shared/theme/layout';
import { createStylesHook, useTheme } from '@/shared/theme/ThemeProvider';
import { typography } from '@/shared/theme/typography';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

const TAB_BAR_CONTENT_HEIGHT = 64;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'sun',
  Archive: 'book-open',
  Raise: 'feather',
  Settings: 'settings',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const uncelebratedStage = useUncelebratedStage();
  const newStageOptions = {
    tabBarBadge: '',
    tabBarBadgeStyle: styles.dot,
    tabBarAccessibilityLabel: 'Raise, new stage',
  };
  useReminderTaps();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.small,
        tabBarIconStyle: styles.iconSlot,
        tabBarStyle: [styles.bar, { height: TAB_BAR_CONTENT_HEIGHT + insets.bottom }],
        tabBarButton: renderTabButton,
        tabBarIcon: ({ focused }) => (
          <View style={[styles.icon, focused && styles.focusedIcon]}>
            <Icon
              name={TAB_ICONS[route.name]}
              size={22}
              color={focused ? 'primary' : 'textSecondary'}
            />
          </View>
        ),
      })}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Archive" getComponent={() => ArchiveScreen} />
      <Tab.Screen
        name="Raise"
        getComponent={() => RaiseScreen}
        options={uncelebratedStage ? newStageOptions : {}}
      />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

function renderTabButton(props: BottomTabBarButtonProps) {
  return (
    <Touchable
      role={props.role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      onPress={props.onPress}
      style={props.style}
    >
      {props.children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingTop: 3, borderTopWidth: 1, elevation: 0 },
  iconSlot: { width: 58, height: 32, marginBottom: 2 },
  icon: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  dot: { top: 2, end: 10, minWidth: 10, height: 10, paddingHorizontal: 0 },
  focusedIcon: { backgroundColor: colors.primarySoft },
}));
