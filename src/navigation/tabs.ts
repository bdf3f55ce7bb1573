import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabName } from '../store/ui/uiSlice';

type Tab = {
  name: TabName;
  component: ComponentType;
  icon: IconName;
  selectedIcon: IconName;
};

export const TABS: Tab[] = [
  {
    name: 'Home',
    component: HomeScreen,
    icon: 'moon-outline',
    selectedIcon: 'moon',
  },
  {
    name: 'Queue',
    component: QueueScreen,
    icon: 'list-outline',
    selectedIcon: 'list',
  },
  {
    name: 'Focus',
    component: FocusScreen,
    icon: 'timer-outline',
    selectedIcon: 'timer',
  },
  {
    name: 'Analytics',
    component: AnalyticsScreen,
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
];
