import type { ListedDeal } from "@student-deals/shared/contracts/shapes";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import { palette } from "@/config";
import { photoSource } from "@/data/photoSource";

import { AppIcon } from "../../bases/AppIcon";
import { Box } from "../../bases/Box";
import { Touchable } from "../../bases/Touchable";
import { DealPhoto } from "../../cards/DealPhoto";
import { PhotoViewer } from "../../modals/PhotoViewer";

/** A deal's photo is often of a sign or a menu, so a tap opens it large enough to read. */
export function HeroPhoto({ deal }: { deal: ListedDeal }) {
  const [isOpen, setOpen] = useState(false);
  // A browser's Back button can leave this screen while the photo is open.
  const isFocused = useIsFocused();
  const source = photoSource(deal);
  if (!source) return <DealPhoto deal={deal} className="-mx-4 h-32" />;
  return (
    <>
      <Touchable
        aria-label="Show the whole photo"
        onPress={() => setOpen(true)}
        className="focus-inside -mx-4"
      >
        <DealPhoto deal={deal} className="aspect-[16/10] max-h-80 w-full" />
        <Box className="absolute bottom-2 right-2 rounded-full bg-black/50 p-1.5">
          <AppIcon name="expand-outline" size={16} color={palette.card} />
        </Box>
      </Touchable>
      {isOpen && isFocused && (
        <PhotoViewer source={source} label={`Photo of ${deal.title}`} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
