import type { Family } from './family';

export const FIREARMS: Family = {
  kind: 'banned',
  terms: `gun, firearm, handgun, shotgun, airgun, pistol, revolver, rifle, carbine, ammo, ammunition, buckshot,
    hollow point, 9mm round, lower receiver, upper receiver, ar 15, ak 47, uzi, taser, glock, ruger, beretta,
    sig sauer, smith wesson, mossberg`,
  harmlessBefore: `glue, nail, staple, heat, spray, paint, grease, caulk, caulking, massage, water, squirt, nerf,
    toy, bubble, soldering, solder, impact, screw, rivet, top, son of a, sex, temperature, price, radar, foam`,
  harmlessAfter: `safe, cabinet, rack, case, metal, n roses, and roses, grip, mic, microphone, can, paper`,
};

export const DRUGS: Family = {
  kind: 'banned',
  terms: `weed, cannabis, marijuana, ganja, kush, hashish, hash brownie, spliff, pre roll, thc, sativa, indica, bong, dab rig,
    cocaine, heroin, meth, methamphetamine, mdma, ecstasy, lsd, ketamine, psilocybin, magic mushroom, shroom, opium,
    fentanyl, oxycodone, oxycontin, percocet, vicodin, tramadol, codeine, xanax, valium, adderall, steroid, narcotic`,
  harmlessBefore: 'on, sea',
  harmlessAfter: `eater, wacker, whacker, trimmer, killer, puller, barrier, control, cutter, torch, mat, fabric,
    sprayer, and feed`,
};

export const TOBACCO: Family = {
  kind: 'banned',
  terms: `tobacco, cigarette, cig, ecig, cigar, cigarillo, nicotine, snus, hookah, shisha, grabba, vape, vaping,
    e liquid, e juice, marlboro, benson hedges, dunhill, cohiba, juul, elf bar, geek bar, smok, vaporesso, vuse,
    iqos, zyn`,
  harmlessBefore: 'no, non',
  harmlessAfter: `box, case, holder, lighter, tin, basket, card, free home, smoke, burst, sunburst, brown, color, colour,
    leather, pants`,
};
