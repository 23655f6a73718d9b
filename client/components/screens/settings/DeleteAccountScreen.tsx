import { useState } from "react";

import { useDeleteAccount } from "@/hooks/account/useSignOut";

import { Button } from "../../bases/Button";
import { FailureNote } from "../../bases/Callout";
import { Column } from "../../bases/Column";
import { TextField } from "../../bases/Field";
import { Words } from "../../bases/Words";
import { Page } from "../../header/Page";
import { MembersOnly } from "../MembersOnly";

const CONFIRMATION = "DELETE";

export function DeleteAccountScreen() {
  const [typed, setTyped] = useState("");
  const deleting = useDeleteAccount();
  return (
    <Page title="Delete account" isWhite>
      <MembersOnly to="delete your account">
        {({ email }) => (
          <Column>
            <Words>{`This erases ${email} with its deals, photos, votes, points, Stash, hides and blocks. It can't be undone.`}</Words>
            <TextField
              label={`Type ${CONFIRMATION} to confirm`}
              value={typed}
              autoCapitalize="characters"
              autoCorrect={false}
              onChangeText={setTyped}
            />
            <FailureNote error={deleting.error} />
            <Button
              look="danger"
              label="Delete my account"
              disabled={typed.trim().toUpperCase() !== CONFIRMATION}
              busy={deleting.isPending}
              onPress={() => deleting.mutate()}
            />
          </Column>
        )}
      </MembersOnly>
    </Page>
  );
}
