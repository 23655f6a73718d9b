import { signInCode } from "@student-deals/shared/contracts/account";
import { SIGN_IN_CODE, SIGN_IN_LINK } from "@student-deals/shared/rules/limits";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { keepAttempt, signInByCode } from "@/actions/signIn";
import { problemWith } from "@/utils/problems";
import type { SignInValues } from "@/utils/signInForm";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { TextField } from "../../bases/Field";
import { ScrollColumn } from "../../bases/ScrollColumn";

/** What follows a mail. The field is high on the screen, so that a small phone's keyboard leaves the button in sight. */
export function CodeForm({ values }: { values: SignInValues }) {
  const email = values.email.trim();
  const [code, setCode] = useState("");
  const signingIn = useMutation({
    mutationFn: async () => {
      const problem = problemWith(signInCode, code);
      if (problem) throw new Error(problem);
      await signInByCode(email, code);
    },
  });
  const submit = () => signingIn.isPending || signingIn.mutate();

  return (
    <ScrollColumn className="max-w-md">
      <AppText variant="heading" level={2}>
        Check your email
      </AppText>
      <AppText className="-mt-2 text-muted">
        {`We sent a code and a link to ${email}. Use either one within ${SIGN_IN_LINK.lifetimeMs / MINUTE_MS} minutes.`}
      </AppText>
      <TextField
        autoFocus
        label="Code"
        placeholder={`${SIGN_IN_CODE.digits} digits`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoCorrect={false}
        value={code}
        error={signingIn.error?.message}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      <Button label="Sign in with the code" busy={signingIn.isPending} onPress={submit} />
      <Button variant="outline" label="Send again or change address" onPress={() => keepAttempt(values)} />
    </ScrollColumn>
  );
}
