import { displayName } from "@student-deals/shared/contracts/account";
import { menuLink } from "@student-deals/shared/contracts/fields";
import type { User } from "@student-deals/shared/contracts/shapes";
import { router } from "expo-router";
import { Switch, View } from "react-native";

import { palette } from "@/config";
import { renameViewer, setMenuLink } from "@/hooks/account/useProfile";
import { goSignIn } from "@/hooks/account/useSignIn";
import { useSignOut } from "@/hooks/account/useSignOut";
import { ALL_DEALS, useRestaurantDeals } from "@/hooks/finding/useRestaurantDeals";
import { switchNotices } from "@/hooks/marks/useSavedDealNotices";
import { useViewer } from "@/stores/account";
import { chooseRadius } from "@/stores/filters";
import { showFailure } from "@/stores/overlays";
import { usePreferences } from "@/stores/preferences";

import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { Column } from "../../bases/Column";
import { Field } from "../../bases/Field";
import { MenuRow } from "../../bases/MenuRow";
import { Words } from "../../bases/Words";
import { OneLineForm } from "../../forms/OneLineForm";
import { Page } from "../../header/Page";
import { RadiusPicker } from "../../selectors/RadiusPicker";

function MenuLinkForm({ restaurantId }: { restaurantId: string }) {
  const { restaurant } = useRestaurantDeals(restaurantId, ALL_DEALS);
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
        <Words look="note">{`Signed in as ${user.email}`}</Words>
        <OneLineForm
          label="Display name"
          saved={user.displayName}
          schema={displayName}
          onSave={renameViewer}
        />
        {user.restaurantId && <MenuLinkForm restaurantId={user.restaurantId} />}
      </Card>
      <Button look="plain" label="Sign out" busy={signOut.isPending} onPress={() => signOut.mutate()} />
      <Button look="wary" label="Delete account" onPress={() => router.push("/settings/delete-account")} />
    </>
  );
}

export function SettingsScreen() {
  const user = useViewer();
  const { defaultRadius, noticesOn } = usePreferences();
  return (
    <Page title="Settings">
      <Column>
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
          <View className="flex-row items-center gap-4">
            <View className="flex-1">
              <Words look="label">Notifications</Words>
              <Words look="note">When a saved deal is about to end, or is gone.</Words>
            </View>
            <Switch
              accessibilityLabel="Notifications"
              value={noticesOn}
              trackColor={{ false: palette.muted, true: palette.action }}
              onValueChange={(on) => switchNotices(on).catch(showFailure)}
            />
          </View>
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
      </Column>
    </Page>
  );
}
