import { Tabs } from "expo-router/js-tabs";

import { TabBar } from "../header/TabBar";

export function TabsFrame() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
