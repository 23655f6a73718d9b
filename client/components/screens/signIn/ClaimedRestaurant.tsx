import { TEXT_LIMITS } from "@student-deals/shared/rules/limits";

import { NO_RESTAURANT, type RestaurantChoice, restaurantProblems } from "@/utils/dealForm";

import { AppText } from "../../bases/AppText";
import { Field, FieldAction, TextField } from "../../bases/Field";
import { RestaurantFields } from "../../forms/RestaurantFields";

interface ClaimedRestaurantProps {
  value: RestaurantChoice;
  showsProblems: boolean;
  onChange: (update: (current: RestaurantChoice) => RestaurantChoice) => void;
}

/** The restaurant that an owner signs up. One that is on the map keeps its name and pin until the claim is confirmed. */
export function ClaimedRestaurant({ value, showsProblems, onChange }: ClaimedRestaurantProps) {
  if (!value.id) {
    return (
      <RestaurantFields
        value={value}
        showsProblems={showsProblems}
        addressLabel="Address"
        onChange={onChange}
        onPickExisting={({ restaurantId, name, address, lat, lng }) =>
          onChange(() => ({ id: restaurantId, name, address: address ?? "", position: { lat, lng } }))
        }
      />
    );
  }
  const change = (
    <FieldAction
      label="Change"
      aria-label="Change restaurant"
      onPress={() => onChange(() => NO_RESTAURANT)}
    />
  );
  return (
    <>
      <Field label="Your restaurant" aside={change}>
        <AppText variant="strong">{value.name}</AppText>
        <AppText variant="note">
          Already on the map. You can correct its name and pin once a moderator confirms your claim.
        </AppText>
      </Field>
      <TextField
        label="Address"
        value={value.address}
        limit={TEXT_LIMITS.address.max}
        error={showsProblems ? restaurantProblems(value).address : undefined}
        autoComplete="off"
        onChangeText={(address) => onChange((current) => ({ ...current, address }))}
      />
    </>
  );
}
