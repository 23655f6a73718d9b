import { useState } from "react";
import { ScrollView } from "react-native";

import { shadows } from "@/config";

import { Box } from "../bases/Box";
import type { SheetProps } from "./Sheet";

const CLOSES_AFTER_POINTS = 60;

/** The phone's sheet library, with its animation and gesture engines, would add a third to the web's download. */
export function Sheet({ label, contentKey, maxHeight, onClose, children }: SheetProps) {
  const [drag, setDrag] = useState<{ from: number; by: number }>();
  return (
    <div
      role="region"
      aria-label={label}
      className="absolute inset-x-0 bottom-0 mx-auto flex max-w-column flex-col rounded-t-[20px] bg-card outline-none motion-safe:animate-rise"
      style={{ ...shadows.raised, maxHeight, translate: `0 ${drag?.by ?? 0}px` }}
      tabIndex={-1}
      ref={focusOnOpen}
      onKeyDown={({ key }) => key === "Escape" && onClose()}
    >
      <div
        className="flex cursor-grab touch-none justify-center py-2"
        onPointerDown={({ currentTarget, pointerId, clientY }) => {
          currentTarget.setPointerCapture(pointerId);
          setDrag({ from: clientY, by: 0 });
        }}
        onPointerMove={({ clientY }) => drag && setDrag({ ...drag, by: Math.max(0, clientY - drag.from) })}
        onLostPointerCapture={() => (drag && drag.by > CLOSES_AFTER_POINTS ? onClose() : setDrag(undefined))}
      >
        <Box className="h-1 w-10 rounded-full bg-muted/40" />
      </div>
      <ScrollView key={contentKey} contentContainerClassName="gap-2 px-4 pb-4">
        {children}
      </ScrollView>
    </div>
  );
}

/** The keyboard goes into the sheet, and back to its pin afterwards. */
function focusOnOpen(sheet: HTMLDivElement) {
  const opener = document.activeElement;
  sheet.focus({ preventScroll: true });
  return () => {
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
