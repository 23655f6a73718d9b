import type { Deal } from "@student-deals/shared/contracts/shapes";
import { statusAt } from "@student-deals/shared/rules/status";
import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { blockPoster, hideDeal } from "@/actions/marks";
import { deleteDeal, endDeal } from "@/actions/ownDeal";
import { palette } from "@/config";
import { useNow } from "@/hooks/device/useNow";
import { goBack, openRestaurant } from "@/services/navigation";
import { useViewer } from "@/stores/account";
import { useUnreachable } from "@/stores/connection";

import { Card } from "../../bases/Card";
import { MenuRow } from "../../bases/MenuRow";

/** A deal opened from a link has nothing behind it, and shows its placeholder instead. */
const leaveDeal = () => router.canGoBack() && router.back();

export function DealOptions({ deal }: { deal: Deal }) {
  const user = useViewer();
  const isOffline = useUnreachable();
  const isOn = statusAt(deal, useNow()) === "active";
  const route = `/deal/${deal.id}`;
  return (
    <Card className="py-1">
      <MenuRow
        icon="storefront-outline"
        label="All deals at this restaurant"
        onPress={() => openRestaurant(deal.restaurant.id, "all")}
      />
      <MenuRow
        icon="eye-off-outline"
        label="Hide"
        onPress={() => {
          leaveDeal();
          hideDeal(deal);
        }}
      />
      {deal.poster.id === user?.id ? (
        <>
          <MenuRow
            icon="create-outline"
            label="Edit deal"
            disabled={isOffline || user.suspended}
            onPress={() => router.push(`${route}/edit`)}
          />
          {isOn && (
            <MenuRow
              icon="stop-circle-outline"
              label="End deal"
              disabled={isOffline || user.suspended}
              onPress={() => endDeal(deal)}
            />
          )}
          <MenuRow
            icon="trash-outline"
            label="Delete deal"
            color={palette.danger}
            disabled={isOffline}
            onPress={async () => (await deleteDeal(deal)) && goBack()}
          />
        </>
      ) : (
        <>
          <MenuRow
            icon="flag-outline"
            label="Report"
            disabled={isOffline || user?.suspended}
            onPress={() => (user ? router.push(`${route}/report`) : goSignIn(route))}
          />
          <MenuRow
            icon="ban-outline"
            label="Block poster"
            color={palette.danger}
            onPress={async () => (await blockPoster(deal)) && leaveDeal()}
          />
        </>
      )}
    </Card>
  );
}
