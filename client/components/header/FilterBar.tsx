import { router } from "expo-router";
import { useLayoutEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { useAppSettings } from "@/hooks/useAppSettings";
import { chooseRadius, useRadius } from "@/stores/filters";
import { useCentreName } from "@/stores/searchLocation";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { Chip } from "../bases/Chip";
import { Touchable } from "../bases/Touchable";
import { focusOn } from "../keyboard/focus";
import { RadiusPicker } from "../selectors/RadiusPicker";
import { QuestionChips, type QuestionChipsProps, type Toggle, useToggles } from "./FilterChips";

// From here the chips wrap, which spares a mouse from scrolling sideways.
const WIDE_FROM = 680;

/** Chips that are on stand still and wrap, so they are always in sight. The rest scroll in the room that is left. */
function NarrowChips(props: QuestionChipsProps) {
  const toggles = useToggles();
  // A chip is made anew when it changes sides, so the keyboard's focus must follow it.
  const [pressed, setPressed] = useState<{ label: string; isOn: boolean }>();
  const pressedChip = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    focusOn(pressedChip.current);
    if (pressed?.isOn) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [pressed]);

  const chipOf = ({ onPress, ...toggle }: Toggle) => (
    <Chip
      key={toggle.label}
      ref={toggle.label === pressed?.label ? pressedChip : undefined}
      role="checkbox"
      limitScaling
      {...toggle}
      onPress={() => {
        onPress();
        setPressed({ label: toggle.label, isOn: !toggle.chosen });
      }}
    />
  );
  return (
    <Box className="flex-row flex-wrap gap-x-1.5 pb-0.5 pl-3">
      <QuestionChips {...props} />
      {toggles.filter(({ chosen }) => chosen).map(chipOf)}
      <ScrollView
        ref={scroller}
        horizontal
        // The padding brings a focused chip wholly into view.
        className="grow basis-12 web:scroll-px-12"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-x-1.5 pr-3"
      >
        {toggles.filter(({ chosen }) => !chosen).map(chipOf)}
      </ScrollView>
    </Box>
  );
}

function WideChips() {
  return (
    <Box className="flex-row flex-wrap gap-x-1.5 px-3 pb-0.5">
      {useToggles().map((toggle) => (
        <Chip key={toggle.label} role="checkbox" limitScaling fillsRow {...toggle} />
      ))}
    </Box>
  );
}

export function FilterBar(props: QuestionChipsProps) {
  const name = useCentreName();
  const campuses = useAppSettings().data?.campuses ?? [];
  // A university's name never fits here, and where there is only one, it needs none.
  const near = `Near ${campuses.length === 1 && campuses[0]?.name === name ? "campus" : name}`;
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const isCompact = useIsCompact();
  return (
    <Box className="border-b border-line bg-card">
      <Box className="w-full max-w-[840px] self-center">
        <Box
          className={twMerge(
            "flex-row items-center gap-0.5 pl-3 pr-2 pt-0.5",
            isWide && "flex-wrap gap-x-2 gap-y-0",
            isCompact && "gap-0 px-1",
          )}
        >
          <Touchable
            aria-label={`${near}. Change place`}
            onPress={() => router.push("/place")}
            className={twMerge("mr-auto shrink flex-row items-center gap-0.5", isWide && "max-w-44")}
          >
            <AppText
              variant="label"
              limitScaling
              numberOfLines={2}
              className="shrink pl-1 leading-4 web:leading-[1.15]"
            >
              {near}
            </AppText>
            <AppIcon name="chevron-down" size={14} color={palette.muted} />
          </Touchable>
          {isWide && <QuestionChips {...props} />}
          <RadiusPicker label="Search radius" value={useRadius()} onChange={chooseRadius} />
        </Box>
        {isWide ? <WideChips /> : <NarrowChips {...props} />}
      </Box>
    </Box>
  );
}
