import { partition, uniq, uniqBy } from 'es-toolkit';
import type { Db } from '../../../db/database';
import { doorKey, rowOf } from '../places';
import { joined, spellablesOf, type Address } from '../text/parse-address';
import { isCorrectable } from '../text/spelling';
import { cluesFrom, type Clue } from './clues';
import { keysToAskNearby } from './crowded-keys';
import { nameMatcher, runsOf, type NameMatcher } from './fits';
import { withoutFarNamesakes } from './far-namesakes';
import {
  findAnywhere,
  findCities,
  findInCells,
  findSpellings,
  MOST_ANYWHERE,
  type KnownPlace,
  type PlacesByKey,
  type Spellings,
} from './gazetteer';
import { withoutIdleGuesses } from './guessed-sectors';
import { doorsFrom, type Door } from './numbered-doors';
import { cityShortenedTo, shortTownIn } from './short-towns';

/** All that the gazetteer has to say about one address. */
export interface Leads {
  address: Address;
  clues: Clue[];
  /** The buildings with the address's door number, and the rows that it would be in. */
  doors: Door[];
}

const MOST_DOOR_NUMBERS = 2;

function keysToAsk(address: Address, spellings: Spellings): string[] {
  const corrected = address.phrases
    .flatMap(phrase => spellablesOf(phrase.words))
    .flatMap(words => [...(spellings.get(joined(words))?.keys() ?? [])]);
  const names = uniq([
    ...corrected,
    ...[...address.phrases, ...address.implied].flatMap(runsOf).map(joined),
  ]);
  const doors = address.doorNumbers
    .slice(0, MOST_DOOR_NUMBERS)
    .flatMap((number, at) => (at === 0 ? [number, rowOf(number)] : number))
    .concat(address.blockNumber ?? [])
    .flatMap(number => ['', ...names].map(name => doorKey(name, number)));
  return [...names, ...doors];
}

const placesAt = (found: PlacesByKey, keys: string[]) =>
  keys.flatMap(key => found.get(key) ?? []);

function cluesAndNumbered(
  address: Address,
  match: NameMatcher,
  found: KnownPlace[],
) {
  const [numbered, named] = partition(
    uniqBy(found, place => place.id),
    place => place.doorNumber !== null,
  );
  const clues = withoutFarNamesakes(
    withoutIdleGuesses(cluesFrom(named, match), address),
  );
  return { clues, numbered };
}

/** In two queries: the places that have the addresses' words, and more of those with a crowded word near where the rest point. */
async function findLeads(
  db: Db,
  addresses: Address[],
  spellings: Spellings,
): Promise<Leads[]> {
  const asked = addresses.map(address => ({
    address,
    match: nameMatcher(address, spellings),
    keys: keysToAsk(address, spellings),
  }));
  const anywhere = await findAnywhere(
    db,
    asked.flatMap(({ keys }) => keys),
  );

  const narrowed = asked.map(({ address, match, keys }) => {
    const places = placesAt(anywhere, keys);
    const crowded = keys.filter(
      key => anywhere.get(key)?.length === MOST_ANYWHERE,
    );
    const first = cluesAndNumbered(address, match, places);
    return {
      address,
      first,
      match,
      places,
      cellKeys: keysToAskNearby(crowded, address, first.clues),
    };
  });
  const nearby = await findInCells(
    db,
    narrowed.flatMap(({ cellKeys }) => cellKeys),
  );

  return narrowed.map(({ address, first, match, places, cellKeys }) => {
    const more = placesAt(nearby, cellKeys);
    const { clues, numbered } =
      more.length > 0
        ? cluesAndNumbered(address, match, [...places, ...more])
        : first;
    return {
      address,
      clues,
      doors: doorsFrom(numbered, address, clues, match),
    };
  });
}

async function withTownsSpeltOut(db: Db, all: Leads[], spellings: Spellings) {
  const shortened = all.flatMap(({ address, clues }) => {
    const word = shortTownIn(address, clues);
    return word ? { address, word } : [];
  });
  if (shortened.length === 0) return all;
  const cities = await findCities(db);
  const respelt = new Map(spellings);
  const addresses: Address[] = [];
  for (const { address, word } of shortened) {
    const city = cityShortenedTo(word, cities);
    if (!city) continue;
    respelt.set(word.text, new Map([[city, 1]]));
    addresses.push(address);
  }
  const again = await findLeads(db, addresses, respelt);
  return all.map(leads => again[addresses.indexOf(leads.address)] ?? leads);
}

/** Looks up any number of addresses in the same few queries. */
export async function gatherLeads(
  db: Db,
  addresses: Address[],
  unfinished?: string,
): Promise<Leads[]> {
  const written = addresses
    .flatMap(address => address.phrases)
    .flatMap(phrase => spellablesOf(phrase.words));
  const spellings = await findSpellings(
    db,
    written.map(joined).filter(isCorrectable),
    unfinished,
  );
  const all = await findLeads(db, addresses, spellings);
  return withTownsSpeltOut(db, all, spellings);
}
