import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { Keyboard, TextInput } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import { palette, timing } from "@/config";
import { prepareSearch } from "@/data/prepareDeals";
import { useIsCompact } from "@/hooks/ui/useIsCompact";
import { clearSearchText, setFilter, useSearch } from "@/stores/filters";
import { cleanSearch } from "@/utils/cleanSearch";

import { AppIcon } from "../bases/AppIcon";
import { MAX_FONT_SCALE } from "../bases/AppText";
import { Box } from "../bases/Box";
import { IconButton } from "../bases/Button";

/** `onTyping` is told true by each change, and false by Enter. */
export function SearchPill({ onTyping }: { onTyping: (isTyping: boolean) => void }) {
  const typed = useSearch((state) => state.typed);
  const search = useDebouncedCallback(
    () => setFilter("q", cleanSearch(useSearch.getState().typed) || undefined),
    timing.typingSettleMs,
  );
  const isCompact = useIsCompact();
  return (
    <Box className="flex-1 flex-row items-center gap-2 rounded-full pl-3 web:outline-2 web:outline-offset-2 web:outline-card web:has-[input:focus]:outline">
      <Box className="absolute inset-x-0 inset-y-1 rounded-full bg-card" />
      {!isCompact && <AppIcon name="search-outline" size={18} color={palette.muted} />}
      <TextInput
        role="searchbox"
        aria-label="Search deals or places"
        placeholder="Deals or places"
        placeholderTextColor={palette.muted}
        value={typed}
        maxLength={TEXT_LIMITS.search.max}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => void prepareSearch()}
        onChangeText={(text) => {
          useSearch.setState({ typed: text });
          onTyping(true);
          search();
        }}
        onSubmitEditing={() => {
          search.flush();
          onTyping(false);
          Keyboard.dismiss();
        }}
        className="z-10 min-h-11 min-w-0 flex-1 text-[1rem] text-ink web:text-ellipsis web:text-capped-base web:outline-none web:focus-visible:shadow-none"
      />
      {typed !== "" && <IconButton icon="close-circle" label="Clear search" onPress={clearSearchText} />}
    </Box>
  );
}
