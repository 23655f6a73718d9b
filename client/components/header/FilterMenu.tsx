import { EVERY_DAY } from "@student-deals/shared/rules/hours";
import { MAX_PRICE_CENTS, priceText, readAmount } from "@student-deals/shared/rules/price";
import { useEffect, useRef, useState } from "react";
import { BackHandler, Platform, Pressable, ScrollView, View } from "react-native";

import { shadows } from "@/config";
import { useNow } from "@/hooks/device/useNow";
import { chooseWhen, setFilter, useAskedFilters, type When } from "@/stores/filters";
import { dayText } from "@/utils/filterText";

import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { ChipChoice } from "../bases/Chip";
import { TextField } from "../bases/Field";
import { focusInside } from "../keyboard/focus";
import type { FilterMenuName } from "./FilterChips";

const USUAL_PRICES = [0, 500, 1000];

function WhenChoices({ onDone }: { onDone: () => void }) {
  const { onNow, day } = useAskedFilters();
  const today = new Date(useNow()).getDay();
  const fromTomorrow = EVERY_DAY.map((ahead) => (today + 1 + ahead) % EVERY_DAY.length);
  return (
    <ChipChoice<When | undefined>
      label="When"
      options={[
        { value: undefined, label: "Any time" },
        { value: "now", label: "On now" },
        ...(["today", ...fromTomorrow] as const).map((value) => ({ value, label: dayText(value) })),
      ]}
      value={onNow ? "now" : day}
      onChange={(when) => {
        chooseWhen(when);
        onDone();
      }}
    />
  );
}

function PriceChoices({ onDone }: { onDone: () => void }) {
  const { maxPriceCents } = useAskedFilters();
  const isOwnAmount = maxPriceCents !== undefined && !USUAL_PRICES.includes(maxPriceCents);
  const [typed, setTyped] = useState(isOwnAmount ? priceText(maxPriceCents) : "");
  const [error, setError] = useState<string>();
  function choose(cents: number | undefined) {
    setFilter("maxPriceCents", cents);
    onDone();
  }
  function submit() {
    const cents = readAmount(typed);
    if (cents === null) setError("Type an amount, such as 8 or 7.50.");
    else if (cents > MAX_PRICE_CENTS) setError(`Type ${priceText(MAX_PRICE_CENTS)} or less.`);
    else choose(cents);
  }
  return (
    <>
      <ChipChoice<number | undefined>
        label="Price"
        options={[
          { value: undefined, label: "Any price" },
          ...USUAL_PRICES.map((value) => ({ value, label: priceText(value) })),
        ]}
        value={maxPriceCents}
        onChange={choose}
      />
      <TextField
        label="Or up to"
        placeholder="$8"
        inputMode="decimal"
        enterKeyHint="done"
        value={typed}
        error={error}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
        beside={<Button label="Apply" onPress={submit} />}
      />
    </>
  );
}

/** Drops down over the results, where the keyboard cannot cover it. A choice, a tap outside, Back or Escape closes it. */
export function FilterMenu({ name, onClose }: { name: FilterMenuName; onClose: () => void }) {
  const panel = useRef<View>(null);
  useEffect(() => focusInside(panel.current), [name]);
  useEffect(() => {
    if (Platform.OS === "web") {
      const closeOnEscape = ({ key }: KeyboardEvent) => key === "Escape" && onClose();
      document.addEventListener("keyup", closeOnEscape);
      return () => document.removeEventListener("keyup", closeOnEscape);
    }
    const back = BackHandler.addEventListener("hardwareBackPress", () => (onClose(), true));
    return () => back.remove();
  }, [onClose]);

  return (
    <Box className="absolute inset-0 z-10">
      <View ref={panel} className="z-10 max-h-full rounded-b-2xl bg-card" style={shadows.raised}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-column gap-2 self-center px-3 pb-4 pt-2"
        >
          {name === "When" ? <WhenChoices onDone={onClose} /> : <PriceChoices onDone={onClose} />}
        </ScrollView>
      </View>
      <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-black/30" onPress={onClose} />
    </Box>
  );
}
