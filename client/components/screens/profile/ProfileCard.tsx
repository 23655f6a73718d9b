import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "../../bases/AppText";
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
      <View className="gap-0.5 px-4 pb-1.5 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="heading" level={2} className="shrink">
            {title}
          </AppText>
          {aside}
        </View>
        <AppText variant="note">{note}</AppText>
      </View>
      {children}
    </Card>
  );
}
