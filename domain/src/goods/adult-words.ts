import type { Family } from './family';

const DRINKING_THINGS = `rack, glass, glassware, goblet, flute, mug, stein, tumbler, decanter, opener, stopper, holder,
  cooler, fridge, refrigerator, chiller, cabinet, cart, shelf, table, barrel, cork, coaster, tray, bucket, sign, neon,
  mirror, poster, print, shirt, t shirt, tee, hat, cap, jersey, pong, cake, raisin, vinegar, rummy`;

export const ALCOHOL: Family = {
  kind: 'adult',
  terms: `alcoholic, booze, liquor, liqueur, rum, rhum, overproof, falernum, ponche kuba, beer, lager, ale, ipa,
    pilsner, hard cider, hard seltzer, mead, whisky, whiskey, bourbon, single malt, blended scotch, vodka, gin,
    tequila, mezcal, brandy, armagnac, vermouth, absinthe, schnapps, amaretto, sambuca, limoncello, soju,
    japanese sake, moonshine, sangria, prosecco, cava, cabernet, sauvignon, merlot, chardonnay, pinot,
    shiraz, malbec, riesling, moscato, zinfandel, rioja, tawny port, ruby port, vintage port, cream sherry,
    mount gay, cockspur, foursquare, doorlys, old brigand, appleton estate, wray nephew, bacardi, captain morgan,
    johnnie walker, jack daniels, jim beam, chivas, glenfiddich, glenlivet, macallan, hennessy, courvoisier,
    remy martin, smirnoff, absolut, grey goose, ciroc, tanqueray, bombay sapphire, jose cuervo, don julio, baileys,
    kahlua, campari, aperol, jagermeister, moet, veuve clicquot, dom perignon, heineken, guinness, budweiser,
    bud light, coors, stella artois, red stripe, white claw`,
  harmlessBefore: 'root, ginger, non, cotton, bay',
  harmlessAfter: DRINKING_THINGS,
};

/** These also name colours, scents and solvents. A brand doesn't, so "Bacardi Gold" is no colour. */
export const ALCOHOL_OR_COLOUR: Family = {
  kind: 'adult',
  terms: 'wine, champagne, cognac, alcohol',
  harmlessBefore: 'rubbing, isopropyl, non, no',
  harmlessAfter: `${DRINKING_THINGS}, color, colour, colored, coloured, red, gold, leather, crate, wipe, marker, ink`,
};

export const BLADES: Family = {
  kind: 'adult',
  terms: `knife, knives, pocketknife, penknife, switchblade, machete, cutlass, sword, longsword, broadsword, katana,
    wakizashi, dagger, bayonet, kukri, karambit, balisong, cleaver, rapier, scimitar, tomahawk, shuriken,
    throwing star, throwing axe, battle axe, straight razor, fixed blade, brass knuckle, knuckle duster, crossbow,
    spyderco, benchmade, ka bar, opinel`,
  harmlessBefore: 'butter, putty, palette, toy, foam, plastic, wooden, oldsmobile, olds, skyward, pokemon',
  harmlessAfter: 'sharpener, block, holder, rack, fern, art online, supreme, ciera',
};
