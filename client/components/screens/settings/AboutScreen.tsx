import { View } from "react-native";

import { KEPT_SUSPENSION_TEXT } from "@/utils/privacyText";

import { AppText } from "../../bases/AppText";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";

const SECTIONS = {
  "Your location":
    "Searches send your position rounded to about a block. The server answers and forgets it: it is never stored, with your account or without. A new restaurant's position is public, so yours is used for one only when you tap “I'm at the restaurant”.",
  "What is stored":
    "With an account: your email, display name, deals and their photos, votes, points, Stash, hides, blocks and reports. Others see only your display name, level and deals, and in Top scouts how many people confirmed those. As a guest: your Stash stays on this device, and your hides are kept under a random device id. Photos lose their metadata, such as where they were taken.",
  Leaving: `Delete account, in Settings, erases all of that at once. Your reports stay, without your name or note. Backups age out by themselves. ${KEPT_SUSPENSION_TEXT}`,
  "What you may post":
    "Real deals that you have seen, with a photo that you took or may share. No ads, no made-up offers, nothing hateful or explicit, and no photos of people who haven't agreed. Moderators review reports within 24 hours, and can remove deals and suspend accounts.",
  Credits:
    "Streets, campuses and the restaurants from them are © OpenStreetMap contributors (ODbL, openstreetmap.org/copyright). Cities and ZIP codes are from GeoNames (CC BY 4.0). Map outlines are from the US Census Bureau and Natural Earth. Time zones derive from OpenStreetMap (ODbL).",
};

export function AboutScreen() {
  return (
    <Page title="Privacy and rules" isWhite>
      <ScrollColumn className="gap-6">
        {Object.entries(SECTIONS).map(([heading, text]) => (
          <View key={heading} className="gap-1">
            <AppText variant="heading" level={2}>
              {heading}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </ScrollColumn>
    </Page>
  );
}
