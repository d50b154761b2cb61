export * from './measures';
export { tint, type Palette, type Tone } from './palette';
export * from './theme';
export * from './tones';
export * from './typography';
