export { AddressField } from './AddressField';
export { PinField, type PlacedPin } from './PinField';
export { PinMap, type MapPin } from './PinMap';
export { PrecisionChip } from './PrecisionChip';
export { useSeriesColor } from './useSeriesColor';
export { VisitMap } from './VisitMap';
