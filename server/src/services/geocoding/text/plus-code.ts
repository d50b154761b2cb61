import type { Point } from '@doorproof/domain';

const DIGITS = '23456789CFGHJMPQRVWX';

/** A short plus code such as PQM8+9V, which an address copied from a maps app often has. */
export const PLUS_CODE = new RegExp(
  `\\b[${DIGITS}]{4}\\+[${DIGITS}]{2,3}\\b`,
  'i',
);

/** A short code repeats in each degree, so it needs a point nearby. */
export function locatePlusCode(code: string, nearby: Point): Point {
  const digits = code.replace('+', '');
  const decode = (first: number, reference: number) => {
    const fraction = [0, 1, 2].reduce(
      (sum, pair) =>
        sum +
        DIGITS.indexOf(digits.charAt(first + 2 * pair)) / 20 ** (pair + 1),
      0.5 / 20 ** 3,
    );
    return Math.round(reference - fraction) + fraction;
  };
  return { lat: decode(0, nearby.lat), lon: decode(1, nearby.lon) };
}
