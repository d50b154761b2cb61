import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { descend } from '../../bench/geocoder/fitting/descend';
import { seededChance } from '../../dev/town';
import { scoreAt, voicesOf } from '../src/services/geocoding/search/likelihood';

const chance = seededChance(7);
const near = ({ lat, lon }, degrees) => ({
  lat: lat + chance.between(-degrees, degrees),
  lon: lon + chance.between(-degrees, degrees),
});

const witness = (trait, point) => ({
  traits: { [trait]: true },
  meanings: [{ points: [point], radiusM: 300, belief: 1, traits: {} }],
});

it('learns which of two sorts of word to believe', () => {
  const examples = range(200).map(() => {
    const door = near({ lat: 20, lon: 80 }, 0.1);
    const witnesses = [
      witness('honest', near(door, 0.002)),
      witness('vague', near(door, 0.05)),
    ];
    return { door, witnesses };
  });
  const weights = descend([examples], 60);

  const [here, there] = [
    { lat: 20, lon: 80 },
    { lat: 20, lon: 80.03 },
  ];
  const voices = voicesOf(
    [witness('honest', here), witness('vague', there)],
    weights,
  );
  expect(weights.radius.vague).toBeGreaterThan(0);
  expect(weights.radius.honest).toBeLessThan(0);
  expect(scoreAt(here, voices) - scoreAt(there, voices)).toBeGreaterThan(2);
});
