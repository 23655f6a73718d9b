import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { openDealMenu, toggleSaved } from "@/actions/marks";
import { useNow } from "@/hooks/device/useNow";
import { useStash } from "@/hooks/marks/useMarkedDeals";
import { openDeal } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { useCentre } from "@/stores/searchLocation";

import { Button } from "../bases/Button";
import { EmptyView } from "../bases/EmptyView";
import { LongList } from "../bases/LongList";
import { AbsentDealCard } from "../cards/AbsentDealCard";
import { DealCard } from "../cards/DealCard";
import { HiddenNote } from "../finding/HiddenNote";
import { Page } from "../layout/Page";

export function StashScreen() {
  const isGuest = useViewer() === null;
  const { rows, hiddenCount, ...source } = useStash();
  const centre = useCentre();
  const now = useNow();
  const hiddenNote = <HiddenNote count={hiddenCount} />;
  return (
    <Page title="Stash" isTab>
      <LongList
        items={rows}
        keyOf={({ id }) => id}
        renderRow={(row) =>
          row.deal ? (
            <DealCard deal={row.deal} now={now} centre={centre} onOpen={openDeal} onMenu={openDealMenu} />
          ) : (
            <AbsentDealCard marked={row} action="Remove" onAction={() => toggleSaved(row)} />
          )
        }
        source={source}
        footer={
          <>
            {hiddenNote}
            {isGuest && (
              <Button variant="text" label="Sign in to sync your Stash" onPress={() => goSignIn("/stash")} />
            )}
          </>
        }
        empty={
          <EmptyView
            icon="bookmark-outline"
            title="Nothing in your Stash"
            message="Tap Save on a deal to keep it here."
          >
            <Button label="Find deals" onPress={() => router.navigate("/")} />
            {hiddenNote}
          </EmptyView>
        }
      />
    </Page>
  );
}
