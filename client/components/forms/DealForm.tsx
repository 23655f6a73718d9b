import type { Deal } from "@student-deals/shared/contracts/shapes";
import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";
import { revalidateLogic, useForm, useSelector } from "@tanstack/react-form";
import { Fragment, type ReactNode, useState } from "react";

import { useTimeZone } from "@/hooks/deals/useTimeZone";
import { useNow } from "@/hooks/device/useNow";
import { useStoppableTask } from "@/hooks/ui/useStoppableTask";
import { type DealFormValues, dealProblems, type Submission, titleOf } from "@/utils/dealForm";
import { asFormErrors, firstProblem } from "@/utils/problems";
import { endProblem } from "@/utils/scheduleForm";

import { Button } from "../bases/Button";
import { TextField } from "../bases/Field";
import { FormColumn, LockedFields } from "../bases/FormColumn";
import { ExpiryPicker } from "../selectors/ExpiryPicker";
import { HoursPicker } from "../selectors/HoursPicker";
import { CategoryFields } from "./CategoryFields";
import { PhotoWell } from "./PhotoWell";
import { PriceField } from "./PriceField";
import { RestaurantChooser } from "./RestaurantChooser";
import { type DiscardAction, SubmitButtons } from "./SubmitButtons";

/** Every value needs an input. These three have theirs elsewhere. */
type Inputs = Record<Exclude<keyof DealFormValues, "photoUri" | "restaurant" | "alsoCategory">, ReactNode>;

interface DealFormProps {
  initial: DealFormValues;
  /** The deal being edited, and the values that the edit started from. Its restaurant cannot change. */
  editing?: { deal: Deal; before: DealFormValues };
  isRestaurantFixed?: boolean;
  /** Shown above the fields. */
  notice?: ReactNode;
  submitLabel: string;
  discard?: DiscardAction;
  onChange: (values: DealFormValues) => void;
  /** Keeps a picked photo, and gives the address of the kept copy. */
  keepPhoto: (uri: string) => Promise<string>;
  onSubmit: (submission: Submission) => Promise<void>;
}

export function DealForm({
  initial,
  editing,
  isRestaurantFixed,
  notice,
  submitLabel,
  discard,
  ...events
}: DealFormProps) {
  const now = useNow();
  const [isExpanded, setExpanded] = useState(Boolean(initial.description || initial.end));
  const [failedSubmits, setFailedSubmits] = useState(0);
  const [restaurant, setRestaurant] = useState(initial.restaurant);
  const { timeZone, confirmTimeZone } = useTimeZone(restaurant, editing?.deal.restaurant.timeZone);
  const task = useStoppableTask();
  const form = useForm({
    defaultValues: initial,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) =>
        asFormErrors(dealProblems(value, { timeZone, now: Date.now() }, editing?.before)),
    },
    listeners: {
      onChange: ({ formApi: { state } }) => {
        setRestaurant(state.values.restaurant);
        events.onChange(state.values);
      },
    },
    onSubmit: ({ value, formApi }) =>
      task.start(async (signal) =>
        events.onSubmit({
          values: value,
          timeZone: value.end ? await confirmTimeZone() : timeZone,
          signal,
          showRestaurant: (chosen) => formApi.setFieldValue("restaurant", chosen),
        }),
      ),
    onSubmitInvalid: () => setFailedSubmits((count) => count + 1),
  });
  const values = useSelector(form.store, (state) => state.values);
  const hasProblems = useSelector(form.store, ({ isValid }) => !isValid);
  const local = { timeZone, now };

  const { category, title, price, windows, ...optional }: Inputs = {
    category: (
      <form.Field name="category">
        {(first) => (
          <form.Field name="alsoCategory">
            {(second) => (
              <CategoryFields
                first={first.state.value}
                second={second.state.value}
                onChangeFirst={first.handleChange}
                onChangeSecond={second.handleChange}
              />
            )}
          </form.Field>
        )}
      </form.Field>
    ),
    title: (
      <form.Field name="title">
        {(field) => (
          <TextField
            label="Title"
            placeholder="$2 tacos with student ID"
            value={titleOf(values)}
            limit={TEXT_LIMITS.title.max}
            error={firstProblem(field)}
            selectTextOnFocus={field.state.value === null}
            onChangeText={field.handleChange}
          />
        )}
      </form.Field>
    ),
    price: (
      <form.Field name="price">
        {(field) => (
          <PriceField
            price={field.state.value}
            title={values.title}
            error={firstProblem(field)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    ),
    windows: (
      <form.Field name="windows">
        {(field) => (
          <HoursPicker windows={field.state.value} isExpanded={isExpanded} onChange={field.handleChange} />
        )}
      </form.Field>
    ),
    end: (
      <form.Field name="end">
        {(field) => (
          <ExpiryPicker
            end={field.state.value}
            windows={values.windows}
            local={local}
            // Told at once, since two choices that are each fine can clash.
            error={endProblem(values, local, editing?.before) ?? firstProblem(field)}
            onChange={field.handleChange}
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
  };

  return (
    <FormColumn failedSubmits={failedSubmits}>
      {notice}
      <LockedFields isLocked={task.isRunning}>
        <form.Field name="photoUri">
          {(field) => (
            <PhotoWell
              uri={field.state.value}
              posted={editing?.deal}
              error={firstProblem(field)}
              onPick={async (uri) => field.handleChange(await events.keepPhoto(uri))}
            />
          )}
        </form.Field>
        {!editing && (
          <form.Field name="restaurant">
            {({ state: { value, meta }, handleChange }) => (
              <RestaurantChooser
                value={value}
                isFixed={isRestaurantFixed}
                showsProblems={!meta.isValid}
                onChange={handleChange}
              />
            )}
          </form.Field>
        )}
        {category}
        {title}
        {price}
        {windows}
        {isExpanded ? (
          Object.entries(optional).map(([name, input]) => <Fragment key={name}>{input}</Fragment>)
        ) : (
          <Button
            variant="text"
            icon="add"
            label="Add description, hours or end date"
            onPress={() => setExpanded(true)}
            className="-my-2 justify-start px-0"
          />
        )}
      </LockedFields>
      <SubmitButtons
        label={submitLabel}
        hasProblems={hasProblems}
        task={task}
        discard={discard}
        onSubmit={() => form.handleSubmit()}
      />
    </FormColumn>
  );
}
