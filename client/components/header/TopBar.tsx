import type { ReactNode } from "react";
import { Image } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "@/assets/logo.png";
import { palette } from "@/config";
import { goBack } from "@/services/navigation";

import { Box } from "../bases/Box";
import { IconButton } from "../bases/Button";
import { Banners } from "./Banners";
import { PointsPill } from "./PointsPill";

/** The green header: the logo or a way back, then what the screen puts there, then the points. */
export function TopBar({ hasBack = false, children }: { hasBack?: boolean; children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <Box className="z-20 bg-brand" style={{ paddingTop: top }}>
      <Box className="min-h-14 w-full max-w-column flex-row items-center gap-2 self-center pl-1 pr-3">
        {hasBack ? (
          <IconButton icon="arrow-back" label="Back" color={palette.card} onPress={goBack} />
        ) : (
          <Image
            source={logo}
            accessibilityLabel="Student Deals"
            resizeMode="contain"
            style={{ width: 32, height: 32, marginLeft: 8 }}
          />
        )}
        {children}
        <PointsPill />
      </Box>
      <Banners />
    </Box>
  );
}
