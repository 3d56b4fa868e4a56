import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './components/TabBar';

export function TabNavigator() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="characters" />
      <Tabs.Screen name="party" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
