import { Image } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "@/assets/logo.png";
import { APP_NAME, categoryStyles, palette } from "@/config";
import { returnTo } from "@/services/navigation";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { ScrollColumn } from "../bases/ScrollColumn";
import { CentreChooser } from "../forms/CentreChooser";
import { Banners } from "../header/Banners";
import { ScreenBackground } from "../layout/Page";

export function WelcomeScreen() {
  const { top } = useSafeAreaInsets();
  return (
    <ScreenBackground isWhite>
      <Box className="bg-brand" style={{ paddingTop: top }}>
        <Box className="min-h-14 flex-row items-center justify-center gap-2">
          <Image source={logo} accessibilityLabel="" resizeMode="contain" style={{ width: 32, height: 32 }} />
          <AppText variant="banner" limitScaling className="text-card">
            {APP_NAME}
          </AppText>
        </Box>
        <Banners />
      </Box>
      <ScrollColumn className="max-w-md px-6 pt-10">
        <Box className="flex-row justify-center">
          {Object.values(categoryStyles)
            .slice(0, 5)
            .map(({ label, icon, color }) => (
              <Box
                key={label}
                className="-mx-1 size-14 items-center justify-center rounded-full border-4 border-card"
                style={{ backgroundColor: color }}
              >
                <AppIcon name={icon} size={24} color={palette.card} />
              </Box>
            ))}
        </Box>
        <AppText variant="hero" limitScaling level={1} className="text-center">
          Eat well for less, right near you
        </AppText>
        <AppText className="mb-2 text-center text-muted">
          Your location finds the deals close by. It is rounded to about a block before it leaves your device,
          and never stored with your name.
        </AppText>
        <CentreChooser onChosen={() => returnTo("/")} />
      </ScrollColumn>
    </ScreenBackground>
  );
}
