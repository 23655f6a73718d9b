import type { Point } from "@student-deals/shared/rules/geo";
import * as Location from "expo-location";

import { timing } from "@/config";

export interface DevicePosition extends Point {
  at: number;
  /** How far off it may be. Kilometres, when the user allows only an approximate location. */
  accuracyMetres?: number | null;
}

export type LocationResult = DevicePosition | "denied" | "no-fix";

interface LocateOptions {
  /** May show the system's permission question, and Android's offer to turn location on. */
  ask: boolean;
  /** For placing a restaurant: a fresh, accurate fix instead of a quick one. */
  exact?: boolean;
}

async function readPosition({ ask, exact }: LocateOptions): Promise<DevicePosition> {
  const lastKnown = exact
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: timing.locationStaleMs });
  const options = {
    accuracy: exact ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // On the web, expo-location accepts a position of any age unless this is passed through.
    maximumAge: 0,
    // Closing that offer resumes the app, which reads the position again.
    mayShowUserSettingsDialog: ask,
  };
  const { coords, timestamp } = lastKnown ?? (await Location.getCurrentPositionAsync(options));
  return { lat: coords.latitude, lng: coords.longitude, at: timestamp, accuracyMetres: coords.accuracy };
}

/** Always settles: the platform's own call can wait forever. */
export function locateDevice({ ask, exact = false }: LocateOptions): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<LocationResult>((resolve) => {
    const giveUpIn = (ms: number) => {
      clearTimeout(timer);
      timer = setTimeout(() => resolve("no-fix"), ms);
    };
    // Longer at first, because a person may be reading the permission question.
    giveUpIn(2 * timing.locationTimeoutMs);
    (ask ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync())
      .then<LocationResult>(({ status }) => {
        giveUpIn(timing.locationTimeoutMs);
        return status === Location.PermissionStatus.GRANTED ? readPosition({ ask, exact }) : "denied";
      })
      .then(resolve, () => resolve("no-fix"));
  }).finally(() => clearTimeout(timer));
}
