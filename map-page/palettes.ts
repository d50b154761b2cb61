import type { TileLayer } from '@doorproof/domain';

export type Palette = Record<
  TileLayer | 'land' | 'kerb' | 'roadName' | 'riverName',
  string
>;

// Both are quiet, so that the pins are the only strong colour.

export const DARK: Palette = {
  land: '#141614',
  farm: '#171c17',
  built: '#1b1c1b',
  campus: '#1f2021',
  green: '#1a2e1d',
  water: '#132a3b',
  building: '#292a29',
  river: '#132a3b',
  rail: '#565856',
  path: '#2c2d2c',
  lane: '#353635',
  street: '#454745',
  road: '#555755',
  highway: '#5c705d',
  kerb: '#141614',
  city: '#ffffff',
  suburb: '#b4b6b4',
  neighbourhood: '#adadad',
  landmark: '#93b596',
  house: '#9a9a9a',
  roadName: '#b8bab8',
  riverName: '#7fb0d8',
};

export const LIGHT: Palette = {
  land: '#f0f2ec',
  farm: '#e8eedf',
  built: '#ededeb',
  campus: '#eae7e2',
  green: '#cde7c8',
  water: '#b1d6ee',
  building: '#dededa',
  river: '#b1d6ee',
  rail: '#a9aba9',
  path: '#fafafa',
  lane: '#ffffff',
  street: '#ffffff',
  road: '#ffffff',
  highway: '#fdeebb',
  kerb: '#d2d3cf',
  city: '#000000',
  suburb: '#505250',
  neighbourhood: '#626262',
  landmark: '#436a47',
  house: '#606060',
  roadName: '#555755',
  riverName: '#27587f',
};
