import { accountApi, type SignUp } from "@student-deals/shared/contracts/account";
import { menuLink } from "@student-deals/shared/contracts/fields";

import { NO_RESTAURANT, restaurantProblem } from "./dealForm";
import { problemWith } from "./problems";

export const BLANK_SIGN_IN = {
  role: "student" as NonNullable<SignUp["role"]>,
  restaurant: NO_RESTAURANT,
  menuUrl: "",
  /** Null until the server says that another account holds the restaurant. */
  dispute: null as string | null,
  email: "",
};

type SignInValues = typeof BLANK_SIGN_IN;

export function signUpProblems({ role, restaurant, menuUrl, dispute }: SignInValues) {
  if (role === "student") return {};
  return {
    restaurant: restaurantProblem(restaurant),
    menuUrl: problemWith(menuLink, menuUrl),
    dispute: problemWith(accountApi.requestLink.body.shape.dispute, dispute ?? undefined),
  };
}

export function signUpOf({ role, restaurant, menuUrl, dispute }: SignInValues): SignUp {
  const { name, address, position } = restaurant;
  return role === "restaurant" && position
    ? { role, restaurant: { name, address, ...position, menuUrl }, dispute: dispute ?? undefined }
    : { role };
}
