import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabBar } from '@/components/layout/TabBar';

import type { RootStackParamList, TabParamList } from './routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const Tabs = createBottomTabNavigator<TabParamList>();

/** Each screen draws its own header band. */
export const screenOptions = { headerShown: false };

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}
