import { Tabs } from "expo-router/js-tabs";

import { SkipToTabs } from "../keyboard/SkipToTabs";
import { ScreenBackground } from "./Page";
import { TabBar } from "./TabBar";

export function TabsFrame() {
  return (
    <ScreenBackground>
      <SkipToTabs />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </ScreenBackground>
  );
}
