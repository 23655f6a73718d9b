export const APP_NAME = "Student Deals";
export const APP_SCHEME = "studentdeals";

export const palette = {
  brand: "#357A26",
  action: "#007A60",
  accent: "#C2410C",
  points: "#8436D1",
  danger: "#C9251C",
  ink: "#424242",
  muted: "#666666",
  faint: "#949494",
  line: "#E4E4E4",
  page: "#F0F0F0",
  card: "#FFFFFF",
  you: "#1A63C9",
  brandTint: "#EAF5E6",
  actionTint: "#E6F6F1",
  accentTint: "#FFF3EB",
  pointsTint: "#F4ECFC",
  dangerTint: "#FDEEED",
  youTint: "#EAF2FD",
} as const;

export const categoryStyles = {
  food: { label: "Food", icon: "restaurant-outline", color: "#C2410C" },
  coffee: { label: "Coffee", icon: "cafe-outline", color: "#7A4A2B" },
  dessert: { label: "Dessert", icon: "ice-cream-outline", color: "#BE2A7B" },
  drinks: { label: "Drinks", icon: "pint-outline", color: "#0B7299" },
  alcohol: { label: "Alcohol", icon: "wine-outline", color: "#8E1F3F" },
  grocery: { label: "Grocery", icon: "basket-outline", color: "#5B7010" },
  other: { label: "Other", icon: "pricetag-outline", color: "#54607A" },
} as const;

export const levelIcons = {
  broke: "wallet-outline",
  snacker: "pizza-outline",
  bargainHunter: "pricetags-outline",
  dealScout: "compass-outline",
  legend: "trophy-outline",
} as const;

export const shadows = {
  card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.07)" },
  raised: { boxShadow: "0 2px 8px rgba(0, 0, 0, 0.22)" },
} as const;

/** On a screen narrower than this many times its text size, layouts stack. */
export const COMPACT_BELOW_REMS = 17;

export const timing = {
  panSettleMs: 500,
  typingSettleMs: 250,
  /** How often what is on screen is checked again. A removed deal must leave within 30 seconds. */
  liveRefreshMs: 20_000,
  /** The copy of the area is also renewed as soon as the map shows it to be behind. */
  areaRefreshMs: 5 * 60_000,
  slowCallMs: 4000,
  callTimeoutMs: 15_000,
  uploadTimeoutMs: 90_000,
  reconnectMs: 3000,
  locationTimeoutMs: 10_000,
  locationStaleMs: 10 * 60_000,
  cacheLifetimeMs: 7 * 24 * 3_600_000,
} as const;

export const googlePhoneClientIds = {
  ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
};
