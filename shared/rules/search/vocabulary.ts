// The language of menus and deals. Each entry is a general word and the kinds that it covers.
//
// - `=` joins ways to say one thing. Plurals, spaces, hyphens and "and" need no entry of their own.
// - A kind can stand under several words, and can have kinds of its own under its first spelling.
// - A phrase hides its words, so that "root beer" is no beer. List it under each word that should find it.
// - A kind with `?` counts only where it can mean nothing else: "$3 bottles", but not "bottles of wine".

/** Dishes and drinks. What a deal names of these outweighs what its restaurant's name does. */
export const MENU: Record<string, string> = {
  "beer = cerveza = brewski = bier = 🍺 = 🍻": `draft, lager, ale, stout, porter, pilsner = pils, hefeweizen = hefe,
    kolsch, saison, shandy, michelada, domestics, imports, brew?, bottle?, cans?, bucket?,
    tallboy, longneck, pounder?, crafts?, microbrew, brewery = brewpub = brewhouse = taproom,
    pbr = pabst = pabst blue ribbon, bud, miller, coors, busch, michelob = mich ultra = mich, natty = natural light,
    keystone, corona = coronita, modelo, pacifico, dos equis = dos xx, tecate, estrella, heineken, stella,
    guinness, yuengling, blue moon, shock top, sam adams = samuel adams, labatt, molson, narragansett = gansett,
    lone star, shiner, rolling rock, hamms, rainier, genesee = genny, leinenkugel = leinie, sierra nevada, lagunitas,
    fat tire, peroni, sapporo, asahi, kirin, amstel, red stripe, natty boh, old style, schlitz, goose island, dogfish head,
    allagash, two hearted, oberon, voodoo ranger, ballast point, deschutes, spotted cow, harpoon, long trail, magic hat,
    switchback, fiddlehead, heady topper, zero gravity, abita, carlsberg, smithwicks, helles, oktoberfest`,
  "draft = draught = draft beer = tap beer":
    "on tap?, taps?, tapper, pint?, pitcher?, mug?, stein, schooner, growler",
  domestics: "pbr, bud, miller, coors, busch, michelob, natty, keystone, yuengling",
  ale: "ipa = india pale ale, pale ale",
  "bud = budweiser": "bud light = bud lite",
  miller: "miller lite = miller light, high life",
  "wine = vino = 🍷": `red wine, white wine, rose, champagne, sangria, draft wine = wine on tap, frose, lambrusco, winery`,
  "red wine = house red = reds":
    "cabernet = cab, merlot, malbec, pinot noir, red blend, chianti, zinfandel, tempranillo",
  "white wine = house white = whites": `chardonnay = chard, pinot grigio = pinot gris, sauvignon blanc = sauv blanc,
    riesling, moscato`,
  "champagne = bubbly = bubbles = sparkling wine": "prosecco, cava, brut, sparkling?",
  "cocktail = mixed drink = mixers": `margarita, martini, mule, mojito, mimosa = mosa, bloody mary = bloody = bloodies, well,
    old fashioned, manhattan, negroni, daiquiri, paloma, spritz = spritzer, aperol, cosmo = cosmopolitan, gimlet,
    long island = long island iced tea = long island tea = lit, mai tai, pina colada, whiskey sour, highball, bellini,
    sangria, caipirinha, julep, sazerac, ranch water, screwdriver, call drink, bahama mama, tom collins, white russian, irish coffee, fishbowl,
    kamikaze, john daly, vodka cranberry = vodka cran, vodka tonic, tequila sunrise, dark stormy, french 75,
    rum punch, orange crush = crushes, gin tonic, vodka soda, rum coke, jack coke, draft cocktail = cocktail on tap`,
  "margarita = marg = rita": "",
  "martini = tini": "espresso martini, lemon drop",
  "mule = moscow mule": "",
  "well = well drink = rail = rail drink": "",
  "liquor = spirits":
    "whiskey, vodka, tequila, rum, gin, brandy = cognac, shot, well, call drink = calls, soju, amaro",
  "whiskey = whisky": `bourbon, scotch, jameson, jack daniels, fireball, crown royal, tullamore, whiskey sour, old fashioned, manhattan,
    jack coke`,
  bourbon: "jim beam, makers mark, bulleit, woodford, buffalo trace, wild turkey",
  vodka:
    "titos, smirnoff, absolut, svedka, grey goose, ketel one, deep eddy, stoli, vodka soda, vodka cranberry, vodka tonic",
  tequila: "mezcal, cuervo, patron, don julio, espolon, casamigos, hornitos, sauza, tequila sunrise",
  rum: "bacardi, captain morgan, malibu, rum punch, rum coke",
  gin: "tanqueray, hendricks, gin tonic",
  "shot = shooter":
    "jello shot, bomb?, jager = jagermeister, green tea shot, lemon drop shot, candy shot, fireball",
  "seltzer = hard seltzer": "white claw, truly, high noon, nutrl, surfside",
  "cider = hard cider": "angry orchard, draft cider = cider draft",
  "soda = pop = soft drink = fountain drink": `coke = coca cola = cola, pepsi, sprite, dr pepper, mountain dew,
    root beer, ginger ale, ginger beer`,
  "coffee = cold brew coffee = ☕": `latte, espresso, cappuccino, americano, mocha, macchiato, cortado, flat white,
    cold brew, drip, pour over, frappe = frappuccino, starbucks, dunkin, dutch bros`,
  "espresso = espresso shot = shot of espresso": "",
  tea: "chai, matcha, boba, kombucha",
  "boba = bubble tea = milk tea": "",
  "smoothie = acai": "",
  "mocktail = zero proof": "",

  "pizza = za = pizzeria = pizza pie = 🍕": `slice?, pie?, pepperoni?, margherita, topping?, flatbread, calzone, stromboli, pizzette,
    deep dish, dominos, papa johns, little caesars`,
  "burger = hamburger = 🍔":
    "cheeseburger, slider?, patty melt, whopper, big mac, quarter pounder, five guys = 5 guys",
  "sandwich = sando = sammie = sammich": `sub, panini, cheesesteak, grilled cheese, blt, reuben, melt, po boy,
    banh mi, french dip, cubano, torta, sloppy joe, lobster roll, deli`,
  "sub = hoagie = grinder = footlong": "subway, jimmy johns, jersey mikes",
  "cheesesteak = philly cheesesteak": "",
  "taco = taqueria = 🌮": "",
  burrito: "chimichanga, qdoba",
  "quesadilla = dilla": "",
  nachos: "totchos",
  "wing = buffalo wing": "boneless?, wingstop, buffalo wild wings = bww = bdubs",
  chicken: `wing, tenders, nuggets = nuggs = mcnuggets, fried chicken, buffalo chicken dip, pollo, chick fil a = cfa, popeyes, kfc,
    raising canes`,
  "tenders = tendies = chicken tenders = chicken fingers = chicken strips": "",
  "hot dog = dog = frankfurter": "corn dog, coney, chili dog",
  sausage: "brat = bratwurst, kielbasa, chorizo",
  "steak = steakhouse":
    "sirloin, ribeye, prime rib, filet mignon, t bone, tenderloin, new york strip = ny strip, carne asada = asada",
  "bbq = barbecue = barbeque": "ribs, brisket, pulled pork, burnt ends, smokehouse",
  seafood: `fish, shrimp, oyster, clam, mussel, crab, lobster, scallop, calamari, octopus, ceviche,
    crawfish = crayfish, shellfish`,
  fish: `fish fry, salmon, tuna, cod, haddock, perch, walleye, catfish, tilapia, mahi, trout, halibut,
    swordfish, bluegill, poke`,
  "fish fry = fried fish = battered fish": "fish chips",
  tuna: "tuna roll, ahi",
  "shrimp = prawn": "shrimp cocktail",
  "oyster = buck a shuck": "oyster shooter",
  crab: "crab cake",
  lobster: "lobster roll",
  sushi: "sashimi, nigiri, maki, hand roll, california roll, tuna roll",
  pasta: `spaghetti, lasagna, ravioli, penne, fettuccine, linguine, rigatoni, ziti, gnocchi, tortellini, alfredo,
    carbonara, bolognese, mac cheese`,
  "mac cheese = macaroni = macaroni cheese = macncheese": "",
  noodles: "ramen = ramyun, pho, udon, soba, pad thai, lo mein, chow mein",
  dumpling: "gyoza, potsticker, wonton = wanton, bao, momo, pierogi, dim sum",
  soup: "chowder, bisque, gumbo",
  salad: "caesar?, cobb",
  "fries = french fries": "poutine, frites, potato wedges",
  "appetizer = app = starter = small plate = shareable = tapas = bar bites = bar snacks = bar food": `bites?, mozzarella sticks = mozz sticks,
    calamari, potato skins, poppers, fried pickles, spinach dip = artichoke dip, buffalo chicken dip, bruschetta,
    onion rings, cheese curds, tots = tater tots, pretzel, garlic knots, deviled eggs, queso, hummus, egg roll,
    spring roll, rangoon, potsticker, wonton, edamame`,
  "gyro = shawarma = doner": "",
  "kebab = kabob = skewer": "",
  "curry = masala": "",
  "ice cream = creamery": `gelato, froyo = frozen yogurt, soft serve, sundae, cone?, scoop?, frozen custard, sorbet,
    blizzard, milkshake = shake, root beer float, ice cream sandwich, ben jerrys, dairy queen = dq`,
  cake: "cupcake, cheesecake, coffee cake, tiramisu",
  "pastry = bakery": "croissant, muffin, scone, danish, cinnamon roll, donut, cannoli, eclair",
  "donut = doughnut": "krispy kreme",
  cookie: "macaron, crumbl",
  "pancake = flapjack = hotcake": "",
  egg: "omelet = omelette, benedict, frittata, quiche, deviled eggs",
};

/** Words that are wider than a dish. Every category is among them, or heads the menu. */
export const GENERAL: Record<string, string> = {
  "food = eat = grub = meal": `pizza, burger, sandwich, chicken, hot dog, sausage, steak, bbq, seafood, sushi, pasta, noodles,
    dumpling, soup, salad, fries, appetizer, mexican, asian, mediterranean, breakfast, entree, snack, wrap, meatball,
    meatloaf, pot pie, breadsticks, empanada, paella, charcuterie, brussels sprouts`,
  "dessert = desert = sweets = treats = something sweet": `ice cream, cake, pastry, cookie, brownie, churro, cobbler, pudding, flan, baklava, crepe,
    candy, apple pie, pumpkin pie, key lime pie, pecan pie, cream pie, slice of pie`,
  "drinks = beverage = bev = thirsty":
    "alcohol, soda, tea, smoothie, mocktail, juice, lemonade, slushie = slush, red bull",
  "alcohol = booze = alcoholic = adult beverage":
    "beer, wine, cocktail, liquor, seltzer, cider, sake, twisted tea",
  "grocery = supermarket": "",
  other: "",
  entree: "",
  "non alcoholic = alcohol free": "soda, tea, smoothie, mocktail, juice, lemonade, slushie",
  "caffeine = caffeinated": "coffee, tea, red bull",

  "mexican = mexicana = mexicano = tex mex = cantina": `taco, burrito, quesadilla, nachos, enchilada, fajita, tamale, tostada, taquito = flauta,
    guacamole = guac, queso, birria, carnitas, elote`,
  "italian = italiano = italiana = trattoria":
    "pasta, chicken parm = chicken parmesan, risotto, arancini, bruschetta",
  asian: "chinese, japanese, thai, vietnamese, korean, noodles, dumpling, spring roll, stir fry",
  chinese:
    "dim sum, lo mein, chow mein, fried rice, egg roll, wonton, orange chicken, kung pao, general tso, rangoon",
  japanese: "sushi, ramen, udon, teriyaki, tempura, hibachi, bento, katsu, gyoza, edamame",
  thai: "pad thai",
  vietnamese: "pho, banh mi",
  korean: "bibimbap, bulgogi, kimchi, kbbq",
  indian: "tikka, biryani, samosa, naan, tandoori, dosa",
  "mediterranean = greek = middle eastern": "gyro, kebab, falafel, hummus, souvlaki",
  "breakfast = bfast = brekkie":
    "pancake, waffle, french toast, omelet, benedict, bagel, hash browns, oatmeal",
  "snack = munchies": "popcorn, pretzel, chips",
  "vegetarian = veggie = meatless": "vegan = plant based, tofu, impossible burger",
  burger: "impossible burger",
  "baked goods": "pastry, cookie, cake, brownie, bagel",
  fruit: "banana, melon",
  beef: "steak, brisket",
  pork: "pulled pork, carnitas, pork tenderloin",
  cheese: "cheeseburger, grilled cheese, mac cheese, cheese curds, beer cheese",
  rice: "fried rice",
  chili: "chili dog",
  pie: "apple pie, pumpkin pie, key lime pie, pecan pie, cream pie, slice of pie, pot pie",
  slice: "slice of pie",

  half: "half off = half price = half priced = half the price = half discount",
  "bogo = bogof = b1g1 = twofer": "",
  "free = complimentary = complementary = freebie = on the house": "",
  "all you can eat = ayce = bottomless = unlimited = endless": "buffet",
  "happy hour = hh": "",
  "student = college = university": "",
  "kids = child = children": "",
  "birthday = bday": "",
  "dinner = supper": "",
  "combo = meal deal = bundle": "",
  "takeout = carryout = take away = to go = pickup": "",
  "trivia = quiz = quizzo": "",
  "gluten free = gf": "",
  "mcdonalds = mcds = mickey ds": "",
};

/** Known so that a slip in them is corrected, or so that they hide their words. */
export const OTHER_WORDS = `lunch, brunch, late night = open late, bowl, bacon, ham, turkey, lamb, avocado, mushroom, potato,
  cauliflower, chocolate, vanilla, strawberry, pineapple, jalapeno, mozzarella, biscuit, platter, karaoke, delivery,
  chipotle, panera, wendys, arbys, applebees, culvers, dairy free, sugar free, free range, beer battered, beer garden,
  vodka sauce, wine sauce, cocktail sauce, bbq sauce, rice cake, club soda, half pound = half lb, half dozen, half rack`;

/** Offers that are worded too freely to list, as they stand in folded text. */
export const REWORDINGS: [RegExp, string][] = [
  [
    /\bbuy (?:one|1|a|any)\b([^.;\n]{0,50}?)\bget (?:one|1|another|(?:a |the )?(?:second|2nd))\b([^.,;\n]{0,30}?\bfree\b)?/g,
    "bogo $1",
  ],
  [/\b(?:2|two)[ -]?(?:for|x)[ -]?(?:1|one)(?:'?s)?\b(?![.,]\d)|\b2-4-1\b/g, "bogo"],
  [/\b(?:2|two) ((?:\w+ ){0,3})for the price of (?:1|one)\b/g, "bogo $1"],
  [/ ?\bpercent\b/g, "%"],
  [/(?:^|[^\d$.])(?:1[/\u2044]2(?![\d/])|50 ?%)/g, " half "],
  [/\bas well\b/g, ""],
];

/** The rest of a sentence that says what a deal is not for. */
export const EXCLUSION = /\b(?:exclud(?:es?|ing)|except|not (?:valid|includ\w+))\b[^.;)\n]*/g;

/** Words of a search that narrow nothing. */
export const IGNORED = `cheap, cheep, cheaper, cheapest, affordable, budget, inexpensive, deal, deals, special, specials,
  discount, discounts, discounted, offer, offers, promo, promos, coupon, coupons, sale, near, nearby, nearest, closest,
  close, around, here, me, my, campus, best, great, place, places, spot, spots, restaurant, restaurants, night,
  nights, day, days, a, an, the, any, some, something, anything, somewhere, of, for, with, w, at, in, on, to, by, from,
  i, im, we, is, are, there, what, whats, where, wheres, who, which, has, have, can, do, does, get, find, show, want,
  need, under, below, less, than, stuff, things, prices, you, u, should, go, good, looking, craving, hungry, grab, please, this, that`;
