import { DEAL_CATEGORIES, type DealCategory } from "./categories";
import { foldText } from "./text";

export const BEER_BRANDS = "bud budweiser coors corona guinness miller modelo pbr tecate".split(" ");

/** What menus call things, in the singular. An underscore joins the words of one name. */
const ITEMS: Record<DealCategory, string> = {
  food: `app appetizer bagel bao barbecue bbq bento biscuit bite bowl brat bread breakfast brisket brunch buffet bun
    burger burrito calamari calzone ceviche cheeseburger cheesesteak chicken chili chip clam corn_dog crab crab_cake
    curry dinner dog dumpling edamame egg empanada enchilada entree fajita falafel fish fish_fry flatbread food fries
    grilled_cheese gyoza gyro hamburger hot_dog kebab lobster lunch meal meatball melt mussel nacho nigiri noodle
    nugget omelet oyster pad_thai pancake panini pasta pepperoni pho pizza platter poke popcorn poutine pretzel prime_rib
    quesadilla ramen rib rice roll salad sandwich shareable shawarma shrimp slice slider small_plate snack soup
    spaghetti starter steak sub supper sushi taco tamale tapa tender torta tostada tot waffle wing wrap`,
  coffee: `affogato americano cappuccino chai coffee cold_brew cortado drip espresso espresso_shot extra_shot flat_white iced_coffee latte
    macchiato mocha`,
  dessert: `brownie cake cannoli cheesecake churro cone cookie croissant cupcake dessert donut doughnut froyo gelato
    ice_cream macaron milkshake muffin pastry scone scoop shake soft_serve sundae`,
  drinks: `agua_fresca boba bubble_tea drink fountain_drink ginger_beer horchata hot_chocolate juice kombucha lassi lemonade
    matcha milk_tea mocktail root_beer slush smoothie soda soft_drink tea`,
  alcohol: `alcohol ale beer bloody_mary bourbon champagne cider cocktail daiquiri domestic draft draught
    espresso_martini gin highball ipa lager liquor long_island mai_tai marg margarita martini mezcal michelada mimosa
    mixed_drink mojito mule negroni old_fashioned paloma pint pitcher prosecco rail rail_drink rum sake sangria seltzer
    shot soju spirit spritz tallboy tap tequila vodka vodka_soda well well_drink whiskey wine ${BEER_BRANDS.join(" ")}`,
  grocery: "banana grocery produce",
  other: "admission bowling entry game movie pool ticket",
};

const CATEGORY_OF_ITEM = new Map(
  DEAL_CATEGORIES.flatMap((category) =>
    ITEMS[category].split(/\s+/).map((item) => [item, category] as const),
  ),
);

const categoryOf = (name: string) =>
  CATEGORY_OF_ITEM.get(name) ??
  CATEGORY_OF_ITEM.get(name.replace(/'?s$/, "")) ??
  CATEGORY_OF_ITEM.get(name.replace(/ies$/, "y").replace(/es$/, ""));

export interface MenuItem {
  category: DealCategory;
  /** Which words name it, `end` excluded. */
  start: number;
  end: number;
}

/** The things to eat or drink that these words name, in order. */
export function itemsAmong(words: string[]): MenuItem[] {
  const plain = words.map((word) =>
    /^[a-z]+$/i.test(word) ? word.toLowerCase() : foldText(word).replace("-", "_"),
  );
  const items: MenuItem[] = [];
  for (let start = 0; start < plain.length; start++) {
    const ofPair = categoryOf(plain.slice(start, start + 2).join("_"));
    const category = ofPair ?? categoryOf(plain[start] ?? "");
    const end = Math.min(start + (ofPair ? 2 : 1), plain.length);
    if (category) items.push({ category, start, end });
    start = end - 1;
  }
  return items;
}
