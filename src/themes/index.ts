export * from './measures';
export { CHART_COLORS, tint, type Tone } from './palette';
export * from './theme';
export * from './tones';
export * from './typography';
