import type { DealUpdate } from "@student-deals/shared/contracts/scouts";

import { useMarkSeen, useUpdates } from "@/hooks/account/useUpdates";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { ageText } from "@/utils/timeText";
import { updateText } from "@/utils/updateText";

import { AppIcon } from "../../bases/AppIcon";
import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Card } from "../../bases/Card";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { Pill, TONES } from "../../bases/Pill";
import { Touchable } from "../../bases/Touchable";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";

function UpdateCard({ update, isNew }: { update: DealUpdate; isNew: boolean }) {
  const { deal, at } = update;
  const { text, tone, icon } = updateText(update);
  const detail = `${deal.restaurant.name} · ${ageText(at, useNow())}`;
  return (
    <Card>
      <Touchable
        role="link"
        aria-label={`${text}, ${deal.title}, ${detail}${isNew ? ", New" : ""}`}
        onPress={() => openDeal(deal)}
        className="flex-row items-center gap-3 p-3"
      >
        <Box
          className="size-10 items-center justify-center rounded-full"
          style={{ backgroundColor: TONES[tone].tint }}
        >
          <AppIcon name={icon} size={22} color={TONES[tone].color} />
        </Box>
        <Box className="flex-1">
          <AppText variant="strong" className="leading-5">
            {text}
          </AppText>
          <AppText>{deal.title}</AppText>
          <Box className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="note" className="shrink">
              {detail}
            </AppText>
            {isNew && <Pill tone="new" text="New" />}
          </Box>
        </Box>
      </Touchable>
    </Card>
  );
}

function Updates() {
  const { updates, ...source } = useUpdates();
  const wasNew = useMarkSeen(updates);
  return (
    <LongList
      items={updates}
      keyOf={({ deal }) => deal.id}
      renderRow={(update) => <UpdateCard update={update} isNew={wasNew(update)} />}
      source={source}
      empty={
        <EmptyView
          icon="notifications-outline"
          title="No updates yet"
          message="You'll hear here when a deal of yours is confirmed or removed, or your Gone vote is reset."
        />
      }
    />
  );
}

export function UpdatesScreen() {
  return (
    <Page title="Updates">
      <MembersOnly to="see your updates">{() => <Updates />}</MembersOnly>
    </Page>
  );
}
