import { haversineM, isApproximate, type PlaceMatch } from '@doorproof/domain';
import { chunk, round, uniqBy, zip } from 'es-toolkit';
import type { Db } from '../../db/database';
import { recallDoors } from './doors';
import { gatherLeads, type Leads } from './search/gather';
import { locate, type Guess } from './search/locate';
import { bestAround, townAround } from './search/named-areas';
import { inNamedTown, isInAnotherTown } from './search/other-towns';
import {
  areasAround,
  joinParts,
  townOf,
  type Surroundings,
} from './surroundings';
import { parseAddress, wordsOf } from './text/parse-address';
import { locatePlusCode } from './text/plus-code';

const MOST_RESULTS = 5;
// Other requests get their turn between one group of addresses and the next.
const ADDRESSES_A_TURN = 20;
const PLUS_CODE_WITHIN_M = 10_000;

const doubted = <Match extends PlaceMatch>(match: Match): Match =>
  isApproximate(match.precision) ? match : { ...match, precision: 'locality' };

/** What the rest of an address names, in case its PIN is wrong. */
function despitePin(leads: Leads): Guess[] {
  const clues = leads.clues.filter(({ words }) =>
    words.every(word => word.type !== 'postcode'),
  );
  return locate({ ...leads, clues }, 1)
    .filter(guess => guess.precision !== 'city')
    .map(doubted);
}

function guessesFor(leads: Leads, most: number): Guess[] {
  const [best, ...others] = locate(leads, most);
  if (!best) return [];
  const { plusCode } = leads.address;
  const point = plusCode && locatePlusCode(plusCode, best);
  if (point && haversineM(point, best) <= PLUS_CODE_WITHIN_M)
    return [{ ...point, label: plusCode, precision: 'building' }, ...others];
  return best.precision === 'postcode' && most > 1
    ? [best, ...despitePin(leads), ...others]
    : [best, ...others];
}

function matchOf(
  guess: Guess,
  leads: Leads,
  around: Surroundings = {},
): PlaceMatch {
  const { locality, city } = around;
  const { label, lat, lon, precision } = guess;
  const isElsewhere = isInAnotherTown(guess, leads, city?.remoteness);
  const clues = isElsewhere ? [] : leads.clues;
  const town =
    townAround(guess, clues)?.label ??
    townOf(around) ??
    bestAround(guess, clues, 'city')?.label;
  const match = {
    label: joinParts([
      label,
      !isApproximate(precision) &&
        (bestAround(guess, clues, 'locality') ?? locality)?.label,
      precision !== 'city' && town,
    ]),
    lat: round(lat, 6),
    lon: round(lon, 6),
    precision,
  };
  return isElsewhere ? doubted(match) : match;
}

async function matchesFor(
  db: Db,
  orgId: string | null,
  all: Leads[],
  most: number,
) {
  const found = all.map(leads => ({
    leads,
    guesses: guessesFor(leads, most),
  }));
  const spots = found.flatMap(({ guesses }) => guesses);
  const areas = new Map(zip(spots, await areasAround(db, spots)));
  const doorOf = orgId ? await recallDoors(db, orgId, all) : null;
  return found.map(({ leads, guesses }) => {
    const [best] = guesses;
    const [own] = best
      ? inNamedTown(best, leads, areas.get(best)?.city?.remoteness)
      : [];
    const offered = own ? [own, ...guesses] : guesses;
    const door = doorOf?.(leads, offered[0]);
    const mapped = offered
      .map(guess => matchOf(guess, leads, areas.get(guess)))
      .map((match, at) => (own && at > 0 ? doubted(match) : match));
    return uniqBy(
      door ? [door, ...mapped] : mapped,
      match => match.label,
    ).slice(0, most);
  });
}

/**
 * The places that a written address may be, best first. Its last word may be unfinished.
 * With an `orgId`, the doors that the organisation has learnt are among them.
 */
export async function geocode(
  db: Db,
  orgId: string | null,
  text: string,
): Promise<PlaceMatch[]> {
  const address = parseAddress(text);
  const leads = await gatherLeads(db, [address], wordsOf(address).at(-1)?.text);
  return (await matchesFor(db, orgId, leads, MOST_RESULTS)).flat();
}

/** The best match for each address, in their order. */
export async function geocodeEach(
  db: Db,
  orgId: string,
  texts: string[],
): Promise<(PlaceMatch | null)[]> {
  const best: (PlaceMatch | null)[] = [];
  for (const group of chunk(texts, ADDRESSES_A_TURN)) {
    const leads = await gatherLeads(db, group.map(parseAddress));
    const matches = await matchesFor(db, orgId, leads, 1);
    best.push(...matches.map(([match]) => match ?? null));
  }
  return best;
}
