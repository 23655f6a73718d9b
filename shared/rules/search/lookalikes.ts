/** Real words that are never taken for the menu word that they resemble. A test names any that are missing. */
export const LOOKALIKES = `
  absolute absolutely american army arty attire avian baba babble babel baffles baker bandy barbecued baron
  bast bate baton battle beacon bear beast beefburger beefsteak been beep bees beet belling bent bide bike
  bile bits blast blood bloodied bloodier bloodiest bluefish boas boast bobble bobs boca bola boodles
  bookies boozed boozer boozy bopping bottled bounder brainier branch brand brewer brisked brisker briskest
  brushes bubble bubbled bucked budding buffaloing buffed buffer bugger bullet bumble bunch bundled bungle
  burble burgher burner bush butch byte cafe cage caked calf calk call callus calm came can cane canny
  canting cantons cape carbs card care case cave cell chap char charm chart chary cheat cheesed cheesy chile
  chill chimp chins chirp chit chop chopper chord cinder clatter clip cobble cobbled codfish coffer collage
  color comb convey cooks cool coolie coon coop coos coot cootie coppers copping cosmos covey crabbier
  crafty crag cram crap crape crashes crass craws creamer creep creme crept crib crofts crostini crumb
  crumble crumbles crumby crush crushed cull culvert curly curvy cuttlefish daft dealt deans dears decals
  deliver dells dials dill dilly dimpling diner dinned dismount doer dogfish doming done donor doodles
  downer drafty drank drift drought drunk dumping dunking dunner dwarfish elate elite elope emote endues
  entries fattier fatties fenders fillers fires firewall fishery fishy fist flatfish flatter flies formosa
  founder fraught fri fritas frost fruitcake fruitcakes fruity furies geek genders geneses giblet gliders
  gobbler goldfish grainier grander greed greens greet grocer grower growled grubbier gunny halfback harm
  hello hooter hopper hopping humus impart import important importantly jellyfish juiced juicer juicy
  killers lamer larger laser later lathe latter launch laxer layer lenders leverage lit lodestar lopping
  lurch lynch macaroon macron male martin match matches matrons measles menders mescal milder mile miler
  milker milled millet miner miscount miser miter mixes mobster model mole mopping mottles muffing mull
  munches muse mussed musses mute nasty nigori noodled nutty ocher oodles otter ouster pacific padding
  paddock paltry pancaked pantry parch pasha past paste pasty patella patrol patrons patter pawn peach pence
  penned pennies penny peppers peps pepsin perter piazza pitched pitches planter plaster plotter plunder
  podding polio poll polo ponder poodles popped poppies popping porch ported poster potter potties pounded
  pouting prowler puddling puffins quest quizzes raffish raffles rappers raven red renders rookies rosebuds
  rounder routine rumpling rushes sack saigon sailfish salon saloon sand sandy santo sauna scene sconce
  scoot scooter scope scorch score scout scrimp scupper selfish senders sewer shack shade shady shaken
  shaker shaky shale shame shanty shape shares shave sheet shine shined shinier shit shiver shod shoe shone
  shoos shoots shop shopper short shorter shout shows shush shut silverfish sinners skeet skein skewed slack
  slake slash sleet sliced slicer slick slide slier slime sliver sloop slosh slot sluice slushier slushiest
  smack smarter snake sneak snider snoop snot snout soap sods sofa solider soma soot sopping sops sorters
  sots soul sounder soupy sour spake sparking speak spice spider spite splatter splice spout spritzed stack
  stain stake stakeout standoffish starfish starker started stater stead steal steam stellar stern stoat
  stole stolid stone stoop stopping streak strut styli sunday sunfish supers supped suppler sups sweat sweep
  sweet swept swoop tack tact tamable tamper tape taper tapped tapping taproot taro tarter teat tempera
  tended tenser thicken thirst thirty threat tiki tillers tinder tiny tipper tipping tits toffees tone
  toneless topper toppling tort tortes tout trapper tread treaty trendies trivial trot tryout tuba tune tuns
  turnkey universal universe unselfish uppers vega viscount waffled walleyed walls wane weakfish weal weedy
  weld welt wend while whine whiners whisk whisked whisker whit white whitefish whiten whitest wide wife
  wigs wile will wince wind windy wined wink winners wino wins wintry wipe wire wise wive wolfish wounder
  wring write zappers`;
