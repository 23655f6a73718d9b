import { NO_RESTAURANT, type RestaurantChoice } from "@/utils/dealForm";

import { ChosenRestaurant } from "./ChosenRestaurant";
import { RestaurantFields } from "./RestaurantFields";

interface RestaurantChooserProps {
  value: RestaurantChoice;
  isFixed?: boolean;
  showsProblems: boolean;
  onChange: (update: (current: RestaurantChoice) => RestaurantChoice) => void;
}

/** The restaurant of a new deal: one that exists, or the fields that add one. */
export function RestaurantChooser({ value, isFixed, showsProblems, onChange }: RestaurantChooserProps) {
  return value.id ? (
    <ChosenRestaurant
      id={value.id}
      name={value.name}
      onChange={isFixed ? undefined : () => onChange(() => NO_RESTAURANT)}
    />
  ) : (
    <RestaurantFields
      value={value}
      showsProblems={showsProblems}
      addressLabel="Address (optional)"
      onChange={onChange}
      onPickExisting={({ restaurantId, name }) =>
        onChange(() => ({ ...NO_RESTAURANT, id: restaurantId, name }))
      }
    />
  );
}
