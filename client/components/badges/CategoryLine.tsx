import type { ListedDeal } from "@student-deals/shared/contracts/shapes";

import { categoryStyles } from "@/config";
import { ageText } from "@/utils/timeText";

import { AppIcon } from "../bases/AppIcon";
import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";

export const categoriesText = ({ category, alsoCategory }: ListedDeal) =>
  [category, alsoCategory].flatMap((one) => (one ? categoryStyles[one].label : [])).join(" & ");

export function CategoryLine({ deal, now }: { deal: ListedDeal; now: number }) {
  const icons = [deal.category, deal.alsoCategory].flatMap((one) => (one ? categoryStyles[one] : []));
  return (
    <Box className="flex-row items-center gap-1">
      {icons.map(({ icon, color }) => (
        <AppIcon key={icon} name={icon} size={14} color={color} />
      ))}
      <AppText
        variant="note"
        className="shrink"
      >{`${categoriesText(deal)} · ${ageText(deal.createdAt, now)}`}</AppText>
    </Box>
  );
}
