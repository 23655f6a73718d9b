import { useState } from "react";
import { View } from "react-native";

import { ChipChoice } from "../../bases/Chip";
import { EmptyView } from "../../bases/EmptyView";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";
import { ReportQueue } from "./ReportQueue";
import { RemovedDeals, SuspendedUsers } from "./Reversals";

const LISTS = { Reports: <ReportQueue />, Removed: <RemovedDeals />, Suspended: <SuspendedUsers /> };
const OPTIONS = (["Reports", "Removed", "Suspended"] as const).map((name) => ({ value: name, label: name }));

export function ModerationScreen() {
  const [shown, setShown] = useState<keyof typeof LISTS>("Reports");
  return (
    <Page title="Moderation">
      <MembersOnly to="moderate">
        {({ role }) =>
          role === "moderator" ? (
            <>
              <View className="items-center border-b border-line bg-card px-4 py-1">
                <ChipChoice label="List" options={OPTIONS} value={shown} onChange={setShown} />
              </View>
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
