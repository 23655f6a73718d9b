import { displayName } from "@student-deals/shared/contracts/account";
import { menuLink } from "@student-deals/shared/contracts/fields";
import type { User } from "@student-deals/shared/contracts/shapes";
import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { switchNotices } from "@/actions/notices";
import { renameViewer, setMenuLink } from "@/actions/profile";
import { useSignOut } from "@/hooks/account/useSignOut";
import { useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { useViewer } from "@/stores/account";
import { chooseRadius, NO_FILTERS, setHideAlcohol } from "@/stores/filters";
import { showFailure } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { Field } from "../../bases/Field";
import { MenuRow } from "../../bases/MenuRow";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { SwitchRow } from "../../bases/SwitchRow";
import { OneLineForm } from "../../forms/OneLineForm";
import { Page } from "../../layout/Page";
import { RadiusPicker } from "../../selectors/RadiusPicker";

function MenuLinkForm({ restaurantId }: { restaurantId: string }) {
  const { restaurant } = useRestaurantDeals(restaurantId, NO_FILTERS);
  return (
    <OneLineForm
      label="Menu link"
      inputMode="url"
      autoCapitalize="none"
      saved={restaurant?.menuUrl ?? ""}
      schema={menuLink}
      onSave={(text) => setMenuLink(restaurantId, text)}
    />
  );
}

function AccountSettings({ user }: { user: User }) {
  const signOut = useSignOut();
  return (
    <>
      <Card className="gap-4 p-4">
        <AppText variant="note">{`Signed in as ${user.email}`}</AppText>
        {user.role !== "restaurant" && (
          <OneLineForm
            label="Display name"
            saved={user.displayName}
            schema={displayName}
            onSave={renameViewer}
          />
        )}
        {user.restaurantId && <MenuLinkForm restaurantId={user.restaurantId} />}
      </Card>
      <Button variant="outline" label="Sign out" busy={signOut.isPending} onPress={() => signOut.mutate()} />
      <Button
        variant="dangerOutline"
        label="Delete account"
        onPress={() => router.push("/settings/delete-account")}
      />
    </>
  );
}

export function SettingsScreen() {
  const user = useViewer();
  const { defaultRadius, hideAlcohol, noticesOn } = usePreferences();
  return (
    <Page title="Settings">
      <ScrollColumn>
        <Card className="gap-4 p-4">
          <Field label="Default radius">
            <RadiusPicker
              label="Default radius"
              value={defaultRadius}
              onChange={(radius) => {
                usePreferences.setState({ defaultRadius: radius });
                chooseRadius(radius);
              }}
            />
          </Field>
          <SwitchRow
            label="Hide alcohol"
            detail="Leaves out deals that are only alcohol. Those with food stay."
            value={hideAlcohol}
            onChange={setHideAlcohol}
          />
          <SwitchRow
            label="Notifications"
            detail="When a saved deal is about to end, or is gone."
            value={noticesOn}
            onChange={(on) => switchNotices(on).catch(showFailure)}
          />
        </Card>
        <Card className="py-1">
          <MenuRow
            icon="eye-off-outline"
            label="Hidden deals"
            onPress={() => router.push("/settings/hidden")}
          />
          <MenuRow
            icon="ban-outline"
            label="Blocked users"
            onPress={() => router.push("/settings/blocked")}
          />
          <MenuRow
            icon="lock-closed-outline"
            label="Privacy and posting rules"
            onPress={() => router.push("/about")}
          />
        </Card>
        {user ? (
          <AccountSettings user={user} />
        ) : (
          <Button label="Sign in" onPress={() => goSignIn("/settings")} />
        )}
      </ScrollColumn>
    </Page>
  );
}
