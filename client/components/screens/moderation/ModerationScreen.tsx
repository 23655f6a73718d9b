import { useState } from "react";

import { openCorrection } from "@/services/navigation";

import { Box } from "../../bases/Box";
import { ChipChoice } from "../../bases/Chip";
import { EmptyView } from "../../bases/EmptyView";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";
import { ActionLog } from "./ActionLog";
import { Claims } from "./Claims";
import { ReportQueue } from "./ReportQueue";
import { RestaurantFinder } from "./RestaurantFinder";
import { RemovedDeals, SuspendedUsers } from "./Reversals";

const LISTS = {
  Reports: <ReportQueue />,
  Claims: <Claims />,
  Restaurants: (
    <ScrollColumn>
      <RestaurantFinder label="Restaurant to correct or merge" onPick={({ id }) => openCorrection(id)} />
    </ScrollColumn>
  ),
  Removed: <RemovedDeals />,
  Suspended: <SuspendedUsers />,
  Log: <ActionLog />,
};
type ListName = keyof typeof LISTS;
const OPTIONS = (Object.keys(LISTS) as ListName[]).map((name) => ({ value: name, label: name }));

export function ModerationScreen() {
  const [shown, setShown] = useState<ListName>("Reports");
  return (
    <Page title="Moderation" isWhite={shown === "Restaurants"}>
      <MembersOnly to="moderate">
        {({ role }) =>
          role === "moderator" ? (
            <>
              <Box className="items-center border-b border-line bg-card px-4 py-1">
                <ChipChoice label="List" options={OPTIONS} value={shown} onChange={setShown} />
              </Box>
              {LISTS[shown]}
            </>
          ) : (
            <EmptyView icon="lock-closed-outline" title="This page is for moderators" />
          )
        }
      </MembersOnly>
    </Page>
  );
}
