import { router } from "expo-router";

import { goSignIn } from "@/hooks/account/useSignIn";
import { useOnRefocus } from "@/hooks/device/useForeground";
import { useNow } from "@/hooks/device/useNow";
import { openDealMenu } from "@/hooks/marks/markActions";
import { useSavedDeals, useStashSync } from "@/hooks/marks/useStashSync";
import { openDeal } from "@/hooks/navigation";
import { useViewer } from "@/stores/account";
import { useCentre } from "@/stores/whereabouts";

import { Blank } from "../bases/Blank";
import { Button } from "../bases/Button";
import { LongList } from "../bases/LongList";
import { DealCard } from "../cards/DealCard";
import { HiddenNote } from "../finding/HiddenNote";
import { Page } from "../header/Page";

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
        draw={(deal) => (
          <DealCard deal={deal} now={now} centre={centre} onOpen={openDeal} onMenu={openDealMenu} />
        )}
        source={{ error, reload: refetch }}
        footer={
          <>
            {hiddenNote}
            {isGuest && (
              <Button look="bare" label="Sign in to sync your Stash" onPress={() => goSignIn("/stash")} />
            )}
          </>
        }
        empty={
          <Blank
            icon="bookmark-outline"
            title="Nothing in your Stash"
            message="Tap Save on a deal to keep it here."
          >
            <Button label="Find deals" onPress={() => router.navigate("/")} />
            {hiddenNote}
          </Blank>
        }
      />
    </Page>
  );
}
