import { POINTS } from "@student-deals/shared/rules/points";
import { router } from "expo-router";

import { goSignIn } from "@/actions/account";
import { useViewer } from "@/stores/account";
import { useCentre } from "@/stores/searchLocation";

import { LevelMedal } from "../../badges/LevelMedal";
import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Card } from "../../bases/Card";
import { MenuRow } from "../../bases/MenuRow";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { LevelLadder } from "../../cards/LevelLadder";
import { Page } from "../../layout/Page";
import { OwnerProfile } from "./OwnerProfile";
import { ScoutProfile } from "./ScoutProfile";
import { TopScouts } from "./TopScouts";

function GuestProfile() {
  const centre = useCentre();
  return (
    <ScrollColumn>
      <Card className="items-center gap-2 p-4">
        <LevelMedal level="legend" size={72} />
        <AppText variant="title" level={2} className="text-center">
          Become a scout
        </AppText>
        <AppText className="mb-2 text-center text-muted">
          {`Sign in to earn ${POINTS.post} points for each deal that you post and ${POINTS.vote} for each vote, and to keep your Stash on every device.`}
        </AppText>
        <Button label="Sign in" onPress={() => goSignIn("/profile")} className="self-stretch" />
      </Card>
      <Card>
        <MenuRow icon="settings-outline" label="Settings" onPress={() => router.push("/settings")} />
      </Card>
      {centre && <TopScouts centre={centre} />}
      <LevelLadder points={null} />
    </ScrollColumn>
  );
}

export function ProfileScreen() {
  const user = useViewer();
  const Profile = user?.role === "restaurant" ? OwnerProfile : ScoutProfile;
  return (
    <Page title="Profile" isTab>
      {user ? <Profile key={user.id} user={user} /> : <GuestProfile />}
    </Page>
  );
}
