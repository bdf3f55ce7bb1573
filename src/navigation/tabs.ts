import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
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
    name: 'Settings',
    component: SettingsScreen,
    icon: 'settings-outline',
    selectedIcon: 'settings',
  },
];
