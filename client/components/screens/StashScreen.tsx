import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { openDealMenu } from "@/actions/marks";
import { useOnRefocus } from "@/hooks/device/useForeground";
import { useNow } from "@/hooks/device/useNow";
import { useSavedDeals, useStashSync } from "@/hooks/marks/useStashSync";
import { openDeal } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { useCentre } from "@/stores/searchLocation";

import { Button } from "../bases/Button";
import { EmptyView } from "../bases/EmptyView";
import { LongList } from "../bases/LongList";
import { DealCard } from "../cards/DealCard";
import { HiddenNote } from "../finding/HiddenNote";
import { Page } from "../layout/Page";

export function StashScreen() {
  const isGuest = useViewer() === null;
  const { data: heldBack, error, refetch } = useStashSync();
  const { deals, hiddenCount } = useSavedDeals();
  const centre = useCentre();
  const now = useNow();
  useOnRefocus(() => void refetch());

  const hiddenNote = <HiddenNote count={hiddenCount + (heldBack ?? 0)} />;
  const isUnknown = !isGuest && deals.length === 0 && heldBack === undefined;
  return (
    <Page title="Stash" isTab>
      <LongList
        items={isUnknown ? undefined : deals}
        keyOf={({ id }) => id}
        renderRow={(deal) => (
          <DealCard deal={deal} now={now} centre={centre} onOpen={openDeal} onMenu={openDealMenu} />
        )}
        source={{ error, reload: refetch }}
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
