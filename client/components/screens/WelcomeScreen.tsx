import { Image } from "expo-image";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "@/assets/logo.png";
import { APP_NAME, categoryLooks, palette } from "@/config";
import { returnTo } from "@/hooks/navigation";

import { Column } from "../bases/Column";
import { Glyph } from "../bases/Glyph";
import { Words } from "../bases/Words";
import { CentreChooser } from "../forms/CentreChooser";
import { Banners } from "../header/Banners";
import { Surface } from "../header/Page";

export function WelcomeScreen() {
  const { top } = useSafeAreaInsets();
  return (
    <Surface isWhite>
      <View className="bg-band" style={{ paddingTop: top }}>
        <View className="min-h-14 flex-row items-center justify-center gap-2">
          <Image source={logo} accessibilityLabel="" contentFit="contain" style={{ width: 32, height: 32 }} />
          <Words look="banner" isCapped className="text-card">
            {APP_NAME}
          </Words>
        </View>
        <Banners />
      </View>
      <Column className="max-w-md px-6 pt-10">
        <View className="flex-row justify-center">
          {Object.values(categoryLooks)
            .slice(0, 5)
            .map(({ label, icon, color }) => (
              <View
                key={label}
                className="-mx-1 size-14 items-center justify-center rounded-full border-4 border-card"
                style={{ backgroundColor: color }}
              >
                <Glyph name={icon} size={24} color={palette.card} />
              </View>
            ))}
        </View>
        <Words look="hero" isCapped level={1} className="text-center">
          Eat well for less, right near you
        </Words>
        <Words className="mb-2 text-center text-muted">
          Your location finds the deals close by. It is rounded to about a block before it leaves your device,
          and never stored with your name.
        </Words>
        <CentreChooser onChosen={() => returnTo("/")} />
      </Column>
    </Surface>
  );
}
