import { email as emailSchema } from "@student-deals/shared/contracts/fields";
import { RESTAURANT_OWNED } from "@student-deals/shared/contracts/restaurants";
import { SIGN_IN_LINK, TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { MINUTE_MS } from "@student-deals/shared/rules/time";
import { revalidateLogic, useForm, useSelector } from "@tanstack/react-form";
import { useRef } from "react";
import { Platform } from "react-native";

import { isClientError } from "@/api/errors";
import { googlePhoneClientIds } from "@/config";
import { useGoogleSignIn, useLeaveWhen, useRequestLink } from "@/hooks/account/useSignIn";
import { useAppSettings } from "@/hooks/useAppSettings";
import { useViewer } from "@/stores/account";
import { showFailure } from "@/stores/overlays";
import { asFormErrors, firstProblem, problemWith } from "@/utils/problems";
import { BLANK_SIGN_IN, signUpOf, signUpProblems } from "@/utils/signInForm";

import { AppText } from "../bases/AppText";
import { Button } from "../bases/Button";
import { Callout, FailureNote } from "../bases/Callout";
import { ChipChoice } from "../bases/Chip";
import { EmptyView } from "../bases/EmptyView";
import { Field, TextField } from "../bases/Field";
import { ScrollColumn } from "../bases/ScrollColumn";
import { GoogleButton } from "../buttons/GoogleButton";
import { RestaurantFields } from "../forms/RestaurantFields";
import { Page } from "../layout/Page";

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

export function SignInScreen() {
  const link = useRequestLink();
  const google = useGoogleSignIn();
  const googleClientId = useGoogleClientId();
  const schoolDomains = useAppSettings().data?.studentEmailDomains ?? [];
  const method = useRef<"email" | "google">("email");
  useLeaveWhen(useViewer() !== null);

  const form = useForm({
    defaultValues: BLANK_SIGN_IN,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) =>
        asFormErrors({
          ...signUpProblems(value),
          email: method.current === "email" ? problemWith(emailSchema, value.email) : undefined,
        }),
    },
    onSubmit: ({ value }): unknown =>
      method.current === "email" &&
      link.mutate({ ...signUpOf(value), email: value.email.trim() }, { onError: offerDispute }),
  });
  const values = useSelector(form.store, (state) => state.values);
  const domains = values.role === "student" ? schoolDomains : [];
  const failure = link.error ?? google.error;

  function offerDispute(error: Error): void {
    if (isTaken(error)) form.setFieldValue("dispute", "", { dontValidate: true });
  }

  function submitBy(chosen: typeof method.current) {
    method.current = chosen;
    void form.handleSubmit();
    return !asFormErrors(signUpProblems(values));
  }

  if (link.isSuccess) {
    const minutes = SIGN_IN_LINK.lifetimeMs / MINUTE_MS;
    return (
      <Page title="Sign in" isWhite>
        <EmptyView
          icon="mail-unread-outline"
          title="Check your email"
          message={`We sent a link to ${link.variables.email}. It works once, for ${minutes} minutes.`}
        >
          <Button variant="outline" label="Send again or change address" onPress={link.reset} />
        </EmptyView>
      </Page>
    );
  }

  return (
    <Page title="Sign in" isWhite>
      <ScrollColumn className="max-w-md">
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
                <RestaurantFields
                  value={value}
                  showsProblems={!meta.isValid}
                  addressLabel="Address"
                  onChange={handleChange}
                  onPickExisting={({ name, address, lat, lng }) =>
                    handleChange({ id: null, name, address: address ?? "", position: { lat, lng } })
                  }
                />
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
                      text="That restaurant already has an account. If it should be yours, say why, and a moderator will decide."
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
              placeholder={`name@${domains[0] ?? "school.edu"}`}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              value={field.state.value}
              error={firstProblem(field)}
              onChangeText={field.handleChange}
              onSubmitEditing={() => submitBy("email")}
            />
          )}
        </form.Field>
        <FailureNote error={isTaken(failure) ? null : failure} />
        <Button
          icon="mail-outline"
          label="Email me a link"
          busy={link.isPending}
          onPress={() => submitBy("email")}
        />
        {googleClientId ? (
          <GoogleButton
            clientId={googleClientId}
            busy={google.isPending}
            mayStart={() => submitBy("google")}
            onToken={(idToken) => google.mutate({ ...signUpOf(values), idToken }, { onError: offerDispute })}
            onFailure={showFailure}
          />
        ) : null}
      </ScrollColumn>
    </Page>
  );
}
