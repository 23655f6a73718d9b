import { findingApi } from "@student-deals/shared/contracts/finding";
import { nearMatches } from "@student-deals/shared/rules/restaurantNames";

import { call } from "@/api/call";
import { ask } from "@/stores/overlays";
import { cleanSearch } from "@/utils/cleanSearch";
import { NO_RESTAURANT, type RestaurantChoice } from "@/utils/dealForm";

const MAX_MATCHES = 3;
const ADD = "add";

interface Options {
  signal?: AbortSignal;
  /** A restaurant that is known not to be meant. */
  exceptId?: string;
}

/** Asks before a near match of an existing restaurant is added. Null when the user backs out. */
export async function confirmRestaurant(
  choice: RestaurantChoice,
  { signal, exceptId }: Options = {},
): Promise<RestaurantChoice | null> {
  const { id, position } = choice;
  if (id || !position) return choice;
  const name = choice.name.trim();
  const query = { q: cleanSearch(name), kind: ["restaurant" as const], ...position };
  const { places } = await call(findingApi.places, { query, signal });
  const others = places.filter(({ restaurantId }) => restaurantId !== exceptId);
  const matches = nearMatches({ name, ...position }, others).slice(0, MAX_MATCHES);
  const [best] = matches;
  if (!best) return choice;

  const answer = await ask({
    title: matches.length === 1 ? `Did you mean ${best.name}?` : "Did you mean one of these?",
    message: `Already on the map close by: ${matches.map((match) => `${match.name} (${match.address})`).join(", ")}.`,
    choices: [
      ...matches.map((match, index) => ({
        answer: String(index),
        label: `Yes, ${match.name}`,
        variant: "primary" as const,
      })),
      { answer: ADD, label: `No, add ${name}` },
    ],
  });
  if (answer === null) return null;
  const meant = answer === ADD ? undefined : matches[Number(answer)];
  return meant ? { ...NO_RESTAURANT, id: meant.restaurantId, name: meant.name } : choice;
}
