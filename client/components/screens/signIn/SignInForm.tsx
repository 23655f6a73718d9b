import { email as emailSchema } from "@student-deals/shared/contracts/fields";
import { RESTAURANT_OWNED } from "@student-deals/shared/contracts/restaurants";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { revalidateLogic, useForm, useSelector } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { Platform } from "react-native";

import { keepAttempt, requestMail, signInByGoogle, withRestaurantConfirmed } from "@/actions/signIn";
import { isClientError } from "@/api/errors";
import { googlePhoneClientIds } from "@/config";
import { useAppSettings } from "@/hooks/useAppSettings";
import { showFailure } from "@/stores/overlays";
import { asFormErrors, firstProblem, problemWith } from "@/utils/problems";
import { type SignInValues, signUpProblems } from "@/utils/signInForm";

import { AppText } from "../../bases/AppText";
import { Button } from "../../bases/Button";
import { Callout, FailureNote } from "../../bases/Callout";
import { ChipChoice } from "../../bases/Chip";
import { Field, TextField } from "../../bases/Field";
import { FormColumn } from "../../bases/FormColumn";
import { GoogleButton } from "../../buttons/GoogleButton";
import { ClaimedRestaurant } from "./ClaimedRestaurant";

const ROLES = [
  { value: "student", label: "Student", icon: "school-outline" },
  { value: "restaurant", label: "Restaurant", icon: "storefront-outline" },
] as const;

/** Google gives each platform a client id of its own; the server's says that it accepts Google at all. */
function useGoogleClientId() {
  const web = useAppSettings().data?.googleClientId;
  return web && Platform.select({ ...googlePhoneClientIds, web });
}

const isTaken = (error: unknown) => isClientError(error) && error.code === RESTAURANT_OWNED;

/** "holder" is a mail for someone who says that the restaurant's account is theirs, and "code" needs no new mail. */
type Method = "mail" | "holder" | "code" | "google";

const problemsOf = (values: SignInValues, method: Method) =>
  asFormErrors({
    // The server kept the sign-up with the code.
    ...(method !== "code" && signUpProblems(method === "holder" ? { ...values, dispute: null } : values)),
    email: method === "google" ? undefined : problemWith(emailSchema, values.email),
  });

export function SignInForm({ initial, hasExpired }: { initial: SignInValues; hasExpired: boolean }) {
  const googleClientId = useGoogleClientId();
  const schoolDomains = useAppSettings().data?.studentEmailDomains ?? [];
  const method = useRef<Method>("mail");
  const [failedSubmits, setFailedSubmits] = useState(0);

  const form = useForm({
    defaultValues: initial,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => problemsOf(value, method.current) },
    onSubmitInvalid: () => setFailedSubmits((count) => count + 1),
  });
  const values = useSelector(form.store, (state) => state.values);
  const domains = values.role === "student" ? schoolDomains : [];

  const sending = useMutation({
    async mutationFn({ by, idToken }: { by: Method; idToken?: string }) {
      const confirmed = await withRestaurantConfirmed(values);
      if (!confirmed) return;
      if (confirmed.restaurant.id !== values.restaurant.id)
        form.setFieldValue("restaurant", confirmed.restaurant);
      const given = by === "holder" ? { ...confirmed, dispute: null } : confirmed;
      await (idToken ? signInByGoogle(given, idToken) : requestMail(given, by === "holder"));
    },
    onError(error) {
      if (isTaken(error)) form.setFieldValue("dispute", "", { dontValidate: true });
    },
  });
  const sendingBy = sending.isPending ? sending.variables.by : null;

  /** Shows what is wrong, and tells at once whether to go on: a browser opens Google's popup only during the tap. */
  function check(by: Method) {
    method.current = by;
    void form.handleSubmit();
    return !sending.isPending && !problemsOf(values, by);
  }

  const send = (by: Method) => check(by) && sending.mutate({ by });

  return (
    <FormColumn className="max-w-md" failedSubmits={failedSubmits}>
      {hasExpired && (
        <Callout tone="warning" icon="time-outline" text="The last mail has expired. Ask for a new one." />
      )}
      <AppText className="text-muted">
        No password needed. New here? Signing in makes your free account.
      </AppText>
      <form.Field name="role">
        {(field) => (
          <Field label="New account type">
            <ChipChoice
              label="New account type"
              options={[...ROLES]}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Field>
        )}
      </form.Field>
      {values.role === "restaurant" && (
        <>
          <form.Field name="restaurant" listeners={{ onChange: () => form.setFieldValue("dispute", null) }}>
            {({ state: { value, meta }, handleChange }) => (
              <ClaimedRestaurant value={value} showsProblems={!meta.isValid} onChange={handleChange} />
            )}
          </form.Field>
          <form.Field name="menuUrl">
            {(field) => (
              <TextField
                label="Menu link (optional)"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                value={field.state.value}
                error={firstProblem(field)}
                onChangeText={field.handleChange}
              />
            )}
          </form.Field>
          <form.Field name="dispute">
            {(field) =>
              field.state.value !== null && (
                <>
                  <Callout
                    tone="warning"
                    icon="storefront-outline"
                    text="That restaurant already has an account. If you made it, give its email and tap “That account is mine”. Otherwise say why it should be yours, and a moderator will decide."
                  />
                  <TextField
                    multiline
                    autoFocus
                    label="Why is it yours?"
                    placeholder="Your role there, and how a moderator can check"
                    value={field.state.value}
                    limit={TEXT_LIMITS.reportNote.max}
                    error={firstProblem(field)}
                    onChangeText={field.handleChange}
                  />
                </>
              )
            }
          </form.Field>
        </>
      )}
      {domains.length > 0 && (
        <Callout
          tone="new"
          icon="school-outline"
          text={`New students sign up with their school address, at ${domains.join(" or ")}.`}
        />
      )}
      <form.Field name="email">
        {(field) => (
          <TextField
            label="Email"
            placeholder={`name@${values.role === "restaurant" ? "restaurant.com" : (domains[0] ?? "school.edu")}`}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            value={field.state.value}
            error={firstProblem(field)}
            onChangeText={field.handleChange}
            onSubmitEditing={() => send("mail")}
          />
        )}
      </form.Field>
      <FailureNote error={isTaken(sending.error) ? null : sending.error} />
      <Button
        icon="mail-outline"
        label="Email me a link"
        busy={sendingBy === "mail"}
        onPress={() => send("mail")}
      />
      {values.role === "restaurant" && values.dispute !== null && (
        <Button
          variant="outline"
          label="That account is mine"
          busy={sendingBy === "holder"}
          onPress={() => send("holder")}
        />
      )}
      {googleClientId ? (
        <GoogleButton
          clientId={googleClientId}
          busy={sendingBy === "google"}
          mayStart={() => check("google")}
          onToken={(idToken) => sending.mutate({ by: "google", idToken })}
          onFailure={showFailure}
        />
      ) : null}
      <Button
        variant="text"
        label="I already have a code"
        onPress={() => check("code") && keepAttempt(values, Date.now())}
      />
    </FormColumn>
  );
}
