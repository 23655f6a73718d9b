import { DEAL_CATEGORIES, type DealCategory } from "@student-deals/shared/rules/categories";
import { useState } from "react";

import { categoryStyles } from "@/config";

import { ChipChoice } from "../bases/Chip";
import { Field, FieldAction } from "../bases/Field";

const OPTIONS = DEAL_CATEGORIES.map((value) => ({ value, ...categoryStyles[value] }));

interface CategoryFieldsProps {
  first: DealCategory;
  second: DealCategory | null;
  onChangeFirst: (category: DealCategory) => void;
  onChangeSecond: (category: DealCategory | null) => void;
}

export function CategoryFields({ first, second, onChangeFirst, onChangeSecond }: CategoryFieldsProps) {
  const [hasSecond, setHasSecond] = useState(second !== null);
  function toggleSecond() {
    setHasSecond(!hasSecond);
    if (second) onChangeSecond(null);
  }
  function chooseFirst(chosen: DealCategory) {
    if (chosen === second) onChangeSecond(first);
    onChangeFirst(chosen);
  }
  return (
    <>
      <Field
        label="Category"
        aside={
          <FieldAction
            label={hasSecond ? "Remove the second" : "Add a second"}
            aria-label={hasSecond ? "Remove the second category" : "Add a second category"}
            onPress={toggleSecond}
          />
        }
      >
        <ChipChoice label="Category" options={OPTIONS} value={first} onChange={chooseFirst} />
      </Field>
      {hasSecond && (
        <Field label="Second category">
          <ChipChoice
            label="Second category"
            options={OPTIONS.filter(({ value }) => value !== first)}
            value={second ?? undefined}
            onChange={onChangeSecond}
          />
        </Field>
      )}
    </>
  );
}
