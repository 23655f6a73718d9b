import { ABOUT_SECTIONS, ABOUT_TITLE, contactText } from "@student-deals/shared/rules/aboutText";
import { openURL } from "expo-linking";

import { useAppSettings } from "@/hooks/useAppSettings";
import { showFailure } from "@/stores/overlays";

import { AppText } from "../../bases/AppText";
import { Box } from "../../bases/Box";
import { Button } from "../../bases/Button";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";

const Section = ({ heading, text }: { heading: string; text: string }) => (
  <Box className="gap-1">
    <AppText variant="heading" level={2}>
      {heading}
    </AppText>
    <AppText selectable>{text}</AppText>
  </Box>
);

const writeTo = (email: string) =>
  openURL(`mailto:${email}`).catch(() => showFailure(new Error(`No mail app opened. Write to ${email}.`)));

export function AboutScreen() {
  const contactEmail = useAppSettings().data?.contactEmail;
  return (
    <Page title={ABOUT_TITLE} isWhite>
      <ScrollColumn className="gap-6">
        {contactEmail && (
          <Box className="gap-3">
            <Section heading="Contact" text={contactText(contactEmail)} />
            <Button variant="outline" label="Write to us" onPress={() => writeTo(contactEmail)} />
          </Box>
        )}
        {Object.entries(ABOUT_SECTIONS).map(([heading, text]) => (
          <Section key={heading} heading={heading} text={text} />
        ))}
      </ScrollColumn>
    </Page>
  );
}
