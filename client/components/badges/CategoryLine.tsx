import type { ListedDeal } from "@student-deals/shared/contracts/shapes";

import { categoryStyles } from "@/config";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

export const categoriesText = ({ category, alsoCategory }: ListedDeal) =>
  [category, alsoCategory].flatMap((one) => (one ? categoryStyles[one].label : [])).join(" & ");

export function CategoryLine({ deal, age }: { deal: ListedDeal; age: string }) {
  const icons = [deal.category, deal.alsoCategory].flatMap((one) => (one ? categoryStyles[one] : []));
  return (
    <Box className="flex-row items-center gap-1">
      {icons.map(({ icon, color }, place) => (
        // By place, so that a recycled row keeps its elements.
        <AppIcon key={place} name={icon} size={14} color={color} />
      ))}
      <AppText variant="note" className="shrink">{`${categoriesText(deal)} · ${age}`}</AppText>
    </Box>
  );
}
