import { GEOCODE_BATCH, type SheetRow } from '@doorproof/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useRuntime } from '../../redux';
import type { ApiFailure } from '../../services';
import { givenPinOf, type Progress } from './entries';

/** Finds the sheet's addresses a batch at a time, while the supervisor gets on with the rest. */
export function useLookups(rows: readonly SheetRow[]) {
  const { api } = useRuntime();
  const [matches, setMatches] = useState<Progress['matches']>(new Map());
  const [regionLoaded, setRegionLoaded] = useState(true);
  const [failure, setFailure] = useState<ApiFailure>();
  const asking = useRef(false);

  const addresses = useMemo(
    () => [
      ...new Set(
        rows.flatMap(row => (!givenPinOf(row) && row.case.address) || []),
      ),
    ],
    [rows],
  );
  const left = useMemo(
    () => addresses.filter(address => !matches.has(address)),
    [addresses, matches],
  );

  useEffect(() => {
    if (left.length === 0 || failure || asking.current) return;
    asking.current = true;
    const batch = left.slice(0, GEOCODE_BATCH);
    void api
      .call('geocodeBatch', { body: { addresses: batch } })
      .then(({ data, error }) => {
        asking.current = false;
        if (error) return setFailure(error);
        const found = batch.map(
          (address, at) => [address, data.matches[at] ?? null] as const,
        );
        setRegionLoaded(data.regionLoaded);
        setMatches(known => new Map([...known, ...found]));
      });
  }, [api, left, failure]);

  return {
    matches,
    regionLoaded,
    total: addresses.length,
    done: addresses.length - left.length,
    failure,
    retry: () => setFailure(undefined),
  };
}

export type Lookups = ReturnType<typeof useLookups>;
