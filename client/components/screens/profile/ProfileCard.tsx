import type { ReactNode } from "react";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Card } from "../../bases/Card";

interface ProfileCardProps {
  title: string;
  aside: ReactNode;
  note: string;
  children: ReactNode;
}

export function ProfileCard({ title, aside, note, children }: ProfileCardProps) {
  return (
    <Card role="region" aria-label={title} className="pb-2">
      <Box className="gap-0.5 px-4 pb-1.5 pt-3">
        <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" level={2} className="shrink">
            {title}
          </AppText>
          {aside}
        </Box>
        <AppText variant="note">{note}</AppText>
      </Box>
      {children}
    </Card>
  );
}
