import { Tabs } from "expo-router/js-tabs";

import { Surface } from "../header/Page";
import { TabBar } from "../header/TabBar";

export function TabsFrame() {
  return (
    <Surface>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </Surface>
  );
}
