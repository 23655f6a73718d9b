import { KEPT_SUSPENSION_TEXT } from "@student-deals/shared/rules/aboutText";
import { useState } from "react";

import { useDeleteAccount } from "@/hooks/account/useSignOut";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { TextField } from "../../bases/Field";
import { ScrollColumn } from "../../bases/ScrollColumn";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";

const CONFIRMATION = "DELETE";

export function DeleteAccountScreen() {
  const [typed, setTyped] = useState("");
  const deleting = useDeleteAccount();
  return (
    <Page title="Delete account" isWhite>
      <MembersOnly to="delete your account">
        {({ email }) => (
          <ScrollColumn>
            <AppText>{`This erases ${email} with its deals, photos, votes, points, Stash, hides and blocks. It can't be undone.`}</AppText>
            <AppText variant="note">{KEPT_SUSPENSION_TEXT}</AppText>
            <TextField
              label={`Type ${CONFIRMATION} to confirm`}
              value={typed}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={setTyped}
            />
            <FailureNote error={deleting.error} />
            <Button
              variant="danger"
              label="Delete my account"
              disabled={typed.trim().toUpperCase() !== CONFIRMATION}
              busy={deleting.isPending}
              onPress={() => deleting.mutate()}
            />
          </ScrollColumn>
        )}
      </MembersOnly>
    </Page>
  );
}
