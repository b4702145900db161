import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../../components/layout/TabBar';
import { HomeScreen } from '../diary/HomeScreen';
import { EvaluationScreen } from '../evaluation/EvaluationScreen';
import { FindingsScreen } from '../findings/FindingsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="Diary" component={HomeScreen} />
      <Tabs.Screen name="Findings" component={FindingsScreen} />
      <Tabs.Screen name="Evaluation" component={EvaluationScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
