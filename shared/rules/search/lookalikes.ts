/** Real words that are never taken for the menu word that they resemble. A test names any that are missing. */
export const LOOKALIKES = `
  able absolute absolutely aces ages alas albs alms aloe amps apes ares asps attire avian awes axes axle
  ayes babble babel baffles bakers bandy barbecued baron bast baton bats battle baud bawls bays beacon bear
  beast beats beds beefburger beefsteak beefy been beep bees beet belling bents bids biker blast blew
  bloodied bloodier bloodiest bloods bluefish boas boast boats bobble bobs bogs bogus boils bolas bolls
  bongos boobs boodles bookies boos boozed boozer boozy bopping bottled bounder bouts bowels bows bozos
  bracts brads brags brainier branch brands bras brays bred brew brewers brier brisked brisker briskest
  brows brushes brute bubble bubbled bucked budding buffaloing buffed buffer bugger bugs bullet bumble bums
  bunch bundled bungle buns burble burgher burner burs bush buss butch buts buys cage caked calks call
  callus calms came cams can cane canny canting cantons canvas cape carbs card care case cave cells chain
  chair chaise chaos chap charm chars chart chary chats cheat cheesed cheesy chill chimps chins chirps chits
  chokes chopper chops chord cinder claims clamp clans claps class clatter claws clips clones coals cobbled
  cobbles cobs codas codes codfish coffer coked colds collage colors cols colts comas combs comes conks cons
  convey cooks coolie cools coons coops coos cootie coots copes coppers copping cores cosmos cotes coves
  covey crabbier crafty crag cram crap crape crashes crass craws creamers creep crept crib crofts crones
  crumble crumbs crumby crush crushed culls culvert curly curvy cuttlefish daft dealt deans dears decals
  delivers dells dials digs dills dilly dimpling diner dinned dips dismount docs doer dogfish doming donor
  dons doodles doses dots downer drafty drank dries drift drops drought drunk dumping dunking dunner
  dwarfish egos elate elite elope emote endues entries ergs fans fattier fatties fees fenders fillers fires
  firewall fishery fishy fist flags flank flaps flatfish flats flatter flaws flays flees flies floods folds
  fools foots fords founder fraught freed freest frets fri frost furies gain geek genders geneses giblet
  gigs gliders gobbler goldfish grabs grainier grander greed greens greet grins grocers grower growled
  grubbier gunny guns hales halfback halls halos halts harms hefts hexes hooter hopper hopping humus impart
  import important importantly jellyfish juiced juicer juicy killers labs lamas lamer lames lamps lams
  larger laser later lathe latter launch laxer layer lenders leverage limbs lit lodestar lopping lurch lynch
  macaroon macron makes male malts mare mark mars martins marts matches matrons measles meats meets melds
  memos menders mescal milder mile miler milker milled millet miner miscount miser miter mixes mobster
  models mole molts moms moos mopping mottles muffing mull munches muse mussed musses mute nasty noodled
  nutty ocher oodles otter ouster padding paddock paints paltry pancaked pantry pants paps parch parks pasha
  paste pasts pasty patrol patter pawn peach pence penned pennies penny peppers pepsin perks perter piazza
  pikes pines pings pinks pins pinto pips pitched pitches pits planter plaster plop plotter plunder pocks
  podding pods points poked poker pokey poles polio polls polo pols pomp ponder pones poodles poop popes
  popped poppies popping porch pores ported ports poses poster potter potties pounded pouting poxes prints
  prop prowler puddling puffins pukes punts pups quest quids quips quits quizzes races raffish raffles raid
  rains rams rappers raven read red redo reed refs rend renders reps revs riced riches ricks rides rids
  riles rimes rims rises rite robes rods roes roil roles rookies ropes rosebuds rounder rouses routine roves
  rubs rued rues rugs rumpling rumps runs ruses rushes ruts sack sades safes sages sailfish sales salon
  saloon sames sands sandy sates saves saxes scene sconce scoot scooter scope scorch score scout scrimp
  scupper selfish senders sewer shack shade shady shaken shaker shaky shale shame shanty shape shares shave
  sheet shined shines shinier shit shiver shod shoe shone shoos shoots shop shopper short shorter shout
  shows shush shut silverfish sinners skeet skein skewed slack slake slash sleet sliced slicer slick slides
  slier slime sliver sloop slosh slot sluice slushier slushiest smack smarter snake sneak snider snoop snot
  snout snub soap sobs sods sofa solider soot sopping sops sorters sots soul sounder soupy sour spake
  sparking speak spice spider spite splatter splice spout spritzed stack stain stake stakeout standoffish
  starfish starker started stater stead steal steam stellar stern stoat stole stolid stone stoop stopping
  streak strut stub styli suds sues sums sunfish suns supers supped suppler sups sweat sweep sweet swept
  swoop tack tact tamable tamper tape taper tapped tapping taproot taro tarter teak teal team tear tease
  teat tees tempera tended tens tenser thaws thicken threat tillers tinder tine ting tins tint tiny tipper
  tipping tits toffees togas togs tone toneless toppling tortes torts torus tout trapper tread treaty
  trendies trivial trot tryout tubas tunes tuns turnkey universal universe unselfish uppers vine viscount
  waffled walleyed walls wane warps weakfish weal weedy weld welt wends while whine whiners whisked whisker
  whisks white whitefish whiten whitest whits wide wife wigs wile will wince wind windy wined wink winners
  wino wins wintry wipe wire wise wive wolfish wounder wring write zappers zits`;
