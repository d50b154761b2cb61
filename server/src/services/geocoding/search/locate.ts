import { haversineM, type Point } from '@doorproof/domain';
import type { PlaceKind } from '../places';
import { wordsOfStandardName } from '../text/parse-address';
import { doorsNamed, spotsNamed, type Candidate } from './candidates';
import {
  bestPins,
  chanceAround,
  chancesOf,
  isClose,
  type Chance,
} from './chances';
import type { Leads } from './gather';
import type { KnownPlace } from './gazetteer';
import { leavesOnlyAGuess } from './guessed-sectors';
import { voicesOf } from './likelihood';
import { areaAround, centreOf, mayBeAnyLane, partlyNamed } from './named-areas';
import { scored, survey } from './survey';
import { witnessesOf } from './witnesses';

export interface Guess extends Point {
  label: string;
  precision: PlaceKind;
}

// A share of the best pin's chance.
const WORTH_OFFERING = 0.02;
// A precise result needs this chance of being close to the door.
const SURE = 0.8;
// Moving the pin onto a named place must keep this share of its chance.
const NEARLY_AS_GOOD = 0.97;

/** Some mappers give a postcode as the name of a locality. */
const precisionOf = ({ kind, name }: KnownPlace): PlaceKind =>
  wordsOfStandardName(name).every(word => word.type === 'postcode')
    ? 'postcode'
    : kind;

const guessOf = (
  { lat, lon }: Point,
  { label }: KnownPlace,
  precision: PlaceKind,
): Guess => ({ lat, lon, label, precision });

/** `named` are the doors, landmarks and streets by the pin, likeliest first. */
function guessAt(
  pin: Chance,
  named: KnownPlace[],
  chances: Chance[],
  { address, clues }: Leads,
): Guess | null {
  const least = Math.max(SURE, NEARLY_AS_GOOD * pin.chance);
  const sure = named.find(
    place =>
      chanceAround(place, chances) >= least && !mayBeAnyLane(place, clues),
  );
  if (sure) return guessOf(sure, sure, sure.kind);
  // A door, street or landmark with rivals is worth showing, but not as more than a rough pin.
  const [best] = named;
  if (best?.kind === 'building') return guessOf(best, best, 'locality');
  const area = areaAround(
    pin,
    leavesOnlyAGuess(address, clues)
      ? clues
      : clues.filter(clue => !clue.phrase.guessed),
  );
  if (best && area?.kind !== 'locality') return guessOf(pin, best, 'locality');
  const centre = area?.kind === 'city' && centreOf(area, clues);
  // A faint clue may move the pin within a town, but not out of it.
  if (centre && haversineM(centre, pin) > centre.radiusM)
    return guessOf(centre, centre, 'city');
  if (area) return guessOf(pin, area, precisionOf(area));
  const begun = partlyNamed(pin, address, clues);
  return begun ? guessOf(begun, begun, 'locality') : null;
}

const isTown = ({ precision }: Guess) => precision === 'city';

const addsNothing = (guess: Guess, better: Guess[]) =>
  isTown(guess) && !better.every(isTown);

/** The spots that explain an address best, each well apart from those before it. */
export function locate(leads: Leads, most: number): Guess[] {
  if (leads.clues.length === 0) return [];
  const voices = voicesOf(witnessesOf(leads));
  const weigh = ({ place, bonus }: Candidate) => scored(place, voices, bonus);
  const ground = survey(voices);
  const doors = doorsNamed(leads, ground);
  const candidates = [...doors, ...spotsNamed(leads)];
  const chances = chancesOf([...ground, ...doors.map(weigh)]);
  const pins = bestPins(chances);
  const least = WORTH_OFFERING * (pins[0]?.chance ?? 0);

  const guesses: Guess[] = [];
  for (const pin of pins) {
    if (guesses.length === most || pin.chance < least) break;
    const near = candidates.filter(({ place }) => isClose(pin, place));
    const named = near
      .map(each => ({ place: each.place, score: weigh(each).score }))
      .sort((a, b) => b.score - a.score)
      .map(({ place }) => place);
    const guess = guessAt(pin, named, chances, leads);
    if (guess && !addsNothing(guess, guesses)) guesses.push(guess);
  }
  return guesses;
}
