import type { Point } from "@student-deals/shared/rules/geo";

import type { DevicePosition } from "@/services/location";

import { persistedStore } from "./persistedStore";

export interface NamedPoint extends Point {
  name: string;
}

interface SearchLocation {
  /** The exact position never leaves the device. */
  device: DevicePosition | null;
  /** Null while the search follows the device. */
  place: NamedPoint | null;
}

// Devices already store it under this key.
export const useSearchLocation = persistedStore<SearchLocation>("whereabouts", { device: null, place: null });

/** The one search centre of Map and List. */
export const useCentre = (): Point | null => useSearchLocation(({ place, device }) => place ?? device);

export const useCentreName = () => useSearchLocation(({ place }) => place?.name ?? "you");

export const searchAround = ({ name, lat, lng }: NamedPoint) =>
  useSearchLocation.setState({ place: { name, lat, lng } });
