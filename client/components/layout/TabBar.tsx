import type { BottomTabBarProps } from "expo-router/js-tabs";

import { palette } from "@/config";
import { useNewUpdates } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Touchable } from "../bases/Touchable";

const TABS = [
  { name: "index", label: "Map", icon: "map-outline", size: 24 },
  { name: "list", label: "List", icon: "list-outline", size: 24 },
  { name: "post", label: "Post", icon: "add-circle-outline", size: 32 },
  { name: "stash", label: "Stash", icon: "bookmark-outline", size: 24 },
  { name: "profile", label: "Profile", icon: "person-outline", size: 24 },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isOffline = useUnreachable();
  const hasNewUpdates = useNewUpdates() > 0;
  return (
    <Box className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      <Box role="tablist" className="w-full max-w-column flex-row self-center">
        {TABS.map(({ name, label, icon, size }) => {
          const isOpen = state.routes[state.index]?.name === name;
          const hasDot = name === "profile" && hasNewUpdates;
          const color = isOpen ? palette.accent : palette.muted;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={hasDot ? `${label}, new updates` : label}
              aria-selected={isOpen}
              disabled={name === "post" && isOffline}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center pb-1.5 pt-1 web:focus-visible:-outline-offset-2"
            >
              <Box className="h-8 justify-center">
                <AppIcon name={icon} size={size} color={color} />
                {hasDot && (
                  <Box className="absolute -right-1 top-0.5 size-3 rounded-full border-2 border-card bg-danger" />
                )}
              </Box>
              <AppText variant="tiny" limitScaling style={{ color }}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}
