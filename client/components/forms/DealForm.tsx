import type { Deal } from "@student-deals/shared/contracts/shapes";
import { DEAL_CATEGORIES } from "@student-deals/shared/rules/categories";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { revalidateLogic, useForm, useSelector } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { Fragment, type ReactNode, useState } from "react";

import { categoryStyles } from "@/config";
import { useNow } from "@/hooks/device/useNow";
import { useUnreachable } from "@/stores/connection";
import {
  type ContentField,
  type DealFormValues,
  dealProblems,
  NO_RESTAURANT,
  titleOf,
} from "@/utils/dealForm";
import { asFormErrors, firstProblem } from "@/utils/problems";

import { Button } from "../bases/Button";
import { Callout, FailureNote } from "../bases/Callout";
import { ChipChoice } from "../bases/Chip";
import { Field, TextField } from "../bases/Field";
import { FormColumn } from "../bases/FormColumn";
import { ExpiryPicker } from "../selectors/ExpiryPicker";
import { HoursPicker } from "../selectors/HoursPicker";
import { ChosenRestaurant } from "./ChosenRestaurant";
import { PhotoWell } from "./PhotoWell";
import { RestaurantFields } from "./RestaurantFields";

const CATEGORY_OPTIONS = DEAL_CATEGORIES.map((value) => ({ value, ...categoryStyles[value] }));

interface DealFormProps {
  initial: DealFormValues;
  /** The deal being edited; its restaurant cannot change. */
  posted?: Deal;
  isRestaurantFixed?: boolean;
  submitLabel: string;
  onChange: (values: DealFormValues) => void;
  onPhoto?: (uri: string) => Promise<void>;
  onSubmit: (values: DealFormValues) => Promise<void>;
  children?: ReactNode;
}

export function DealForm({
  initial,
  posted,
  isRestaurantFixed,
  submitLabel,
  children,
  ...events
}: DealFormProps) {
  const isOffline = useUnreachable();
  const now = useNow();
  const [isExpanded, setExpanded] = useState(
    Boolean(initial.description || initial.expiresAt || initial.hours),
  );
  const [failedSubmits, setFailedSubmits] = useState(0);
  const sending = useMutation({ mutationFn: events.onSubmit });
  const form = useForm({
    defaultValues: initial,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: ({ value }) => asFormErrors(dealProblems(value, posted)) },
    listeners: { onChange: ({ formApi }) => events.onChange(formApi.state.values) },
    onSubmit: ({ value }) => sending.mutate(value),
    onSubmitInvalid: () => setFailedSubmits((count) => count + 1),
  });
  const shownTitle = useSelector(form.store, ({ values }) => titleOf(values));
  const hasProblems = useSelector(form.store, ({ isValid }) => !isValid);

  const inputs: Record<ContentField, ReactNode> = {
    priceCents: null,
    alsoCategory: null,
    moreHours: null,
    category: (
      <form.Field name="category">
        {(field) => (
          <Field label="Category">
            <ChipChoice
              label="Category"
              options={CATEGORY_OPTIONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          </Field>
        )}
      </form.Field>
    ),
    title: (
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Title"
            placeholder="$2 tacos with student ID"
            value={shownTitle}
            limit={TEXT_LIMITS.title.max}
            error={firstProblem(field)}
            selectTextOnFocus={field.state.value === null}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
    ),
    description: (
      <form.Field name="description">
        {(field) => (
          <TextField
            multiline
            label="Description (optional)"
            value={field.state.value}
            limit={TEXT_LIMITS.description.max}
            error={firstProblem(field)}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
    ),
    hours: (
      <form.Field name="hours">
        {(field) => (
          <HoursPicker value={field.state.value} error={firstProblem(field)} onChange={field.handleChange} />
        )}
      </form.Field>
    ),
    expiresAt: (
      <form.Field name="expiresAt">
        {(field) => (
          <ExpiryPicker
            value={field.state.value}
            now={now}
            error={firstProblem(field)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    ),
  };
  const { category, title, ...optional } = inputs;

  return (
    <FormColumn failedSubmits={failedSubmits}>
      <form.Field name="photoUri">
        {(field) => (
          <PhotoWell
            uri={field.state.value}
            posted={posted}
            error={firstProblem(field)}
            onPick={async (uri) => {
              await events.onPhoto?.(uri);
              field.handleChange(uri);
            }}
          />
        )}
      </form.Field>
      {!posted && (
        <form.Field name="restaurant">
          {({ state: { value, meta }, handleChange }) =>
            value.id ? (
              <ChosenRestaurant
                id={value.id}
                name={value.name}
                onChange={
                  isRestaurantFixed ? undefined : () => handleChange({ ...NO_RESTAURANT, name: value.name })
                }
              />
            ) : (
              <RestaurantFields
                value={value}
                showsProblems={!meta.isValid}
                addressLabel="Address (optional)"
                onChange={handleChange}
                onPickExisting={({ restaurantId, name }) =>
                  handleChange({ ...NO_RESTAURANT, id: restaurantId, name })
                }
              />
            )
          }
        </form.Field>
      )}
      {category}
      {title}
      {isExpanded ? (
        Object.entries(optional).map(([name, input]) => <Fragment key={name}>{input}</Fragment>)
      ) : (
        <Button
          variant="text"
          icon="add"
          label="Add description, hours or end date"
          onPress={() => setExpanded(true)}
          className="justify-start px-0"
        />
      )}
      {hasProblems && (
        <Callout tone="warning" icon="arrow-up-outline" text="Something above needs fixing first." />
      )}
      <FailureNote error={sending.error} />
      {isOffline && (
        <Callout
          tone="quiet"
          icon="cloud-offline-outline"
          text="You're offline. What you've entered is kept until you reconnect."
        />
      )}
      <Button
        label={submitLabel}
        busy={sending.isPending}
        disabled={isOffline}
        onPress={() => form.handleSubmit()}
      />
      {children}
    </FormColumn>
  );
}
