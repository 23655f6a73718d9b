import { readAmount } from "@student-deals/shared/rules/price";

import { priceInTitle } from "@/utils/dealForm";

import { FieldAction, TextField } from "../bases/Field";

interface PriceFieldProps {
  /** Null follows the title. */
  price: string | null;
  title: string | null;
  error: string | undefined;
  onChange: (price: string | null) => void;
}

export function PriceField({ price, title, error, onChange }: PriceFieldProps) {
  const inTitle = priceInTitle(title);
  const shown = price ?? inTitle;
  const differsFromTitle = inTitle !== "" && readAmount(shown) !== readAmount(inTitle);
  return (
    <TextField
      label="Price (optional)"
      placeholder="What you pay"
      inputMode="decimal"
      selectTextOnFocus
      value={shown}
      error={error}
      aside={
        differsFromTitle ? (
          <FieldAction
            label={`Title says ${inTitle}`}
            aria-label={`Title says ${inTitle}: use that price`}
            onPress={() => onChange(null)}
          />
        ) : (
          shown !== "" && (
            <FieldAction label="Clear" aria-label="Clear the price" onPress={() => onChange("")} />
          )
        )
      }
      onChangeText={onChange}
    />
  );
}
