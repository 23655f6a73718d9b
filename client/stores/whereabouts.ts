import type { Point } from "@student-deals/shared/rules/geo";

import type { Fix } from "@/services/location";

import { storedStore } from "./storedStore";

export interface NamedPoint extends Point {
  name: string;
}

interface Whereabouts {
  /** The exact position never leaves the device. */
  device: Fix | null;
  /** Null while the search follows the device. */
  place: NamedPoint | null;
}

export const useWhereabouts = storedStore<Whereabouts>("whereabouts", { device: null, place: null });

/** The one search centre of Map and List. */
export const useCentre = (): Point | null => useWhereabouts(({ place, device }) => place ?? device);

export const useCentreName = () => useWhereabouts(({ place }) => place?.name ?? "you");

export const searchAround = ({ name, lat, lng }: NamedPoint) =>
  useWhereabouts.setState({ place: { name, lat, lng } });
