import type { PointEvent } from "@student-deals/shared/contracts/account";
import { twMerge } from "tailwind-merge";

import { usePointEvents } from "@/hooks/account/useProfile";
import { useNow } from "@/hooks/device/useNow";
import { openDeal } from "@/services/navigation";
import { ageText } from "@/utils/timeText";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Card } from "../../bases/Card";
import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { Touchable } from "../../bases/Touchable";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";

const ROW = "flex-row items-center gap-3 px-4 py-3";

const ACTIONS = { post: "Posted", vote: "Voted", other: "Earned" };

function EventCard({ event: { amount, reason, dealId, dealTitle, createdAt } }: { event: PointEvent }) {
  const action = amount < 0 ? "Deleted" : ACTIONS[reason];
  const content = (
    <>
      <Box className="flex-1">
        <AppText variant="strong" className={twMerge(dealTitle === null && "text-muted")}>
          {dealTitle ?? "Deleted deal"}
        </AppText>
        <AppText variant="note">{`${action} ${ageText(createdAt, useNow())}`}</AppText>
      </Box>
      <AppText
        variant="heading"
        className={amount < 0 ? "text-danger" : "text-points"}
      >{`${amount < 0 ? "−" : "+"}${Math.abs(amount)}`}</AppText>
    </>
  );
  return (
    <Card>
      {dealId && dealTitle ? (
        <Touchable role="link" onPress={() => openDeal({ id: dealId })} className={ROW}>
          {content}
        </Touchable>
      ) : (
        <Box accessible className={ROW}>
          {content}
        </Box>
      )}
    </Card>
  );
}

function History() {
  const { pages, ...source } = usePointEvents();
  return (
    <LongList
      items={pages?.flatMap(({ events }) => events)}
      keyOf={({ id }) => id}
      renderRow={(event) => <EventCard event={event} />}
      source={source}
      empty={
        <EmptyView
          icon="sparkles-outline"
          title="No points yet"
          message="Post a deal, or vote on one, to earn your first."
        />
      }
    />
  );
}

export function PointsScreen() {
  return (
    <Page title="Points history">
      <MembersOnly to="see your points">{() => <History />}</MembersOnly>
    </Page>
  );
}
