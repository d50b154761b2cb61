import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocate } from '../src';

const executive = (id, open = 0, centre = null) => ({ id, open, centre });
const doorsNear = (lat, lon, length) =>
  Array.from({ length }, (_, at) => ({ lat: lat + at / 5000, lon }));
const loadOf = (id, owners) => owners.filter(owner => owner === id).length;

describe('the suggested allocation', () => {
  it('gives each neighbourhood to one executive', () => {
    const areas = [
      doorsNear(30, 76, 5),
      doorsNear(30.1, 76, 5),
      doorsNear(30, 76.1, 5),
    ];
    const owners = allocate(
      areas.flat(),
      [...'abc'].map(id => executive(id)),
    );
    expect(owners.join('')).toMatch(/^(.)\1{4}(.)\2{4}(.)\3{4}$/);
    expect(new Set(owners).size).toBe(3);
  });

  it('counts the cases that are already open', () => {
    const owners = allocate(doorsNear(30, 76, 10), [
      executive('busy', 6),
      executive('free'),
    ]);
    expect([loadOf('busy', owners), loadOf('free', owners)]).toEqual([2, 8]);
  });

  it('sends later cases to whoever already works nearby', () => {
    const [north, south] = [
      { lat: 30.2, lon: 76 },
      { lat: 30, lon: 76 },
    ];
    const team = [executive('north', 15, north), executive('south', 15, south)];
    expect(allocate([south, south], team)).toEqual(['south', 'south']);
    expect(allocate([south, north], team)).toEqual(['south', 'north']);
  });

  it('gives out every case, and nobody much more than the mean', () => {
    const degrees = fc.double({ min: 30, max: 31, noNaN: true });
    const points = fc.array(fc.record({ lat: degrees, lon: degrees }), {
      maxLength: 300,
      size: 'max',
    });
    fc.assert(
      fc.property(points, fc.integer({ min: 1, max: 25 }), (doors, length) => {
        const team = Array.from({ length }, (_, id) => executive(String(id)));
        const owners = allocate(doors, team);
        expect(owners).toHaveLength(doors.length);
        expect(
          Math.max(...team.map(({ id }) => loadOf(id, owners))),
        ).toBeLessThanOrEqual(Math.ceil((1.1 * doors.length) / length));
      }),
    );
  });
});
