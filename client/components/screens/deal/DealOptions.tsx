import { statusAt } from "@student-deals/shared/rules/status";
import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { blockPoster, hideDeal, unblockPoster, unhideDeal } from "@/actions/marks";
import { deleteDeal, endDeal } from "@/actions/ownDeal";
import { palette } from "@/config";
import { useNow } from "@/hooks/device/useNow";
import { goBack, openCorrection, openRestaurant } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";
import { posterOf } from "@/utils/posterOf";

import { Card } from "../../bases/Card";
import { MenuRow } from "../../bases/MenuRow";
import type { ShownDeal } from "./DealFromRoute";

/** A deal opened from a link has nothing behind it, and shows its placeholder instead. */
const leaveDeal = () => router.canGoBack() && router.back();

export function DealOptions({ deal, viewer }: ShownDeal) {
  const { restaurant } = deal;
  const user = useViewer();
  const isOffline = useUnreachable();
  const isOn = statusAt(deal, useNow()) === "active";
  const isOwn = deal.poster.id === user?.id;
  const isModerator = user?.role === "moderator";
  const ownsRestaurant = restaurant.ownerConfirmed && restaurant.id === user?.restaurantId;
  const cannotWrite = isOffline || user?.suspended;
  const route = `/deal/${deal.id}`;
  return (
    <Card className="py-1">
      <MenuRow
        icon="storefront-outline"
        label="All deals at this restaurant"
        onPress={() => openRestaurant(restaurant.id, "all")}
      />
      {viewer.hidden && <MenuRow icon="eye-outline" label="Unhide" onPress={() => unhideDeal(deal)} />}
      {!viewer.hidden && !isOwn && (
        <MenuRow
          icon="eye-off-outline"
          label="Hide"
          onPress={() => {
            leaveDeal();
            hideDeal(deal);
          }}
        />
      )}
      {(isOwn || isModerator) && (
        <MenuRow
          icon="create-outline"
          label={isOwn ? "Edit deal" : "Correct deal"}
          disabled={cannotWrite}
          onPress={() => router.push(`${route}/edit`)}
        />
      )}
      {viewer.canCorrectRestaurant && (
        <MenuRow
          icon="location-outline"
          label="Correct restaurant"
          detail={isModerator ? "Name, address or pin, or merge it" : "Name, address or pin"}
          disabled={cannotWrite}
          onPress={() => openCorrection(restaurant.id)}
        />
      )}
      {isOn && (isOwn || ownsRestaurant) && (
        <MenuRow
          icon="stop-circle-outline"
          label="End deal"
          disabled={cannotWrite}
          onPress={() => endDeal(deal)}
        />
      )}
      {isOwn ? (
        <MenuRow
          icon="trash-outline"
          label="Delete deal"
          color={palette.danger}
          disabled={isOffline}
          onPress={async () => (await deleteDeal(deal)) && goBack()}
        />
      ) : (
        <>
          <MenuRow
            icon="flag-outline"
            label="Report"
            disabled={cannotWrite}
            onPress={() => (user ? router.push(`${route}/report`) : goSignIn(route))}
          />
          {viewer.blocked ? (
            <MenuRow
              icon="ban-outline"
              label="Unblock poster"
              onPress={() => unblockPoster(posterOf(deal))}
            />
          ) : (
            <MenuRow
              icon="ban-outline"
              label="Block poster"
              color={palette.danger}
              onPress={async () => (await blockPoster(deal)) && leaveDeal()}
            />
          )}
        </>
      )}
    </Card>
  );
}
