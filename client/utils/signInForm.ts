import { accountApi, type GivenSignUp, type SignUp } from "@student-deals/shared/contracts/account";
import { menuLink } from "@student-deals/shared/contracts/fields";

import { NO_RESTAURANT, restaurantProblems } from "./dealForm";
import { problemWith } from "./problems";

export const BLANK_SIGN_IN = {
  role: "student" as NonNullable<SignUp["role"]>,
  restaurant: NO_RESTAURANT,
  menuUrl: "",
  /** Null until the server says that another account holds the restaurant. */
  dispute: null as string | null,
  email: "",
};

export type SignInValues = typeof BLANK_SIGN_IN;

export function signUpProblems({ role, restaurant, menuUrl, dispute }: SignInValues) {
  if (role === "student") return {};
  return {
    restaurant: Object.values(restaurantProblems(restaurant)).find(Boolean),
    menuUrl: problemWith(menuLink, menuUrl),
    dispute: problemWith(accountApi.requestLink.body.shape.dispute, dispute ?? undefined),
  };
}

export function signUpOf({ role, restaurant, menuUrl, dispute }: SignInValues): SignUp {
  const { id, name, address, position } = restaurant;
  return role === "restaurant" && position
    ? {
        role,
        restaurant: { id: id ?? undefined, name, address, ...position, menuUrl },
        dispute: dispute ?? undefined,
      }
    : { role };
}

export function signInValuesOf(email: string, { restaurant, dispute }: GivenSignUp): SignInValues {
  if (!restaurant) return { ...BLANK_SIGN_IN, email };
  const { id = null, name, address, lat, lng, menuUrl } = restaurant;
  return {
    role: "restaurant",
    restaurant: { id, name, address: address ?? "", position: { lat, lng } },
    menuUrl: menuUrl ?? "",
    dispute: dispute ?? null,
    email,
  };
}
