import type { SignUp } from "@student-deals/shared/contracts/account";
import { menuLink } from "@student-deals/shared/contracts/fields";

import { NO_RESTAURANT, restaurantProblem } from "./dealForm";
import { problemWith } from "./problems";

export const BLANK_SIGN_IN = {
  role: "student" as NonNullable<SignUp["role"]>,
  restaurant: NO_RESTAURANT,
  menuUrl: "",
  email: "",
};

type SignInValues = typeof BLANK_SIGN_IN;

export function signUpProblems({ role, restaurant, menuUrl }: SignInValues) {
  return role === "student"
    ? {}
    : { restaurant: restaurantProblem(restaurant), menuUrl: problemWith(menuLink, menuUrl) };
}

export function signUpOf({ role, restaurant: { name, address, position }, menuUrl }: SignInValues): SignUp {
  return role === "restaurant" && position
    ? { role, restaurant: { name, address, ...position, menuUrl } }
    : { role };
}
