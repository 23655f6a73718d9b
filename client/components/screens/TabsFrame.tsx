import { Tabs } from "expo-router/js-tabs";

import { Surface } from "../header/Page";
import { TabBar } from "../header/TabBar";
import { SkipToTabs } from "../keyboard/SkipToTabs";

export function TabsFrame() {
  return (
    <Surface>
      <SkipToTabs />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </Surface>
  );
}
