import {
  bounds,
  point,
  tooltip,
  type Bounds,
  type LayerGroup,
  type Map as LeafletMap,
  type Point,
} from 'leaflet';
import type { Mark } from '../src/components/maps/map-messages';
import { TARGET, textElement, toLatLng } from './icons';

const GAP = 2;
const EDGE = 8;

const groundOf = ({ glyph }: Mark, at: Point) =>
  glyph
    ? bounds(at.add([-14, -40]), at.add([14, 0]))
    : bounds(at.add([-10, -10]), at.add([10, 10]));

/** The four sides of a mark, the best first, moved into the frame where they would leave it. */
function spotsAround(
  { glyph }: Mark,
  ground: Bounds,
  size: Point,
  frame: Point,
): Bounds[] {
  const half = size.divideBy(2);
  const reach = ground.getSize().divideBy(2).add(half).add([GAP, GAP]);
  const within = (centre: Point, axis: 'x' | 'y') =>
    Math.max(
      half[axis] + GAP,
      Math.min(centre[axis], frame[axis] - half[axis] - GAP),
    );

  const first = point(0, glyph ? -1 : 1);
  return [first, first.multiplyBy(-1), point(-1, 0), point(1, 0)].map(side => {
    const wanted = ground.getCenter().add(reach.scaleBy(side));
    const centre = point(within(wanted, 'x'), within(wanted, 'y'));
    return bounds(centre.subtract(half), centre.add(half));
  });
}

/** Puts each caption where it covers the least of the marks, the other captions and the app's corner button. */
export function drawCaptions(
  map: LeafletMap,
  group: LayerGroup,
  marks: Mark[],
) {
  const frame = map.getSize();
  const inView = marks
    .filter(mark => map.getBounds().contains(toLatLng(mark)))
    .map(mark => ({
      mark,
      ground: groundOf(mark, map.latLngToContainerPoint(toLatLng(mark))),
    }));
  const corner = bounds([frame.x - TARGET - EDGE, 0], [frame.x, TARGET + EDGE]);
  const taken = [corner, ...inView.map(({ ground }) => ground)];
  const clashes = (spot: Bounds) =>
    taken.filter(other => other.overlaps(spot)).length;

  group.clearLayers();
  for (const { mark, ground } of inView.filter(each => each.mark.captioned)) {
    const words = textElement('caption', mark.label);
    const caption = tooltip({
      permanent: true,
      opacity: 1,
      direction: 'center',
    })
      .setLatLng(toLatLng(mark))
      .setContent(words);
    group.addLayer(caption);
    const size = point(words.offsetWidth, words.offsetHeight);
    const spot = spotsAround(mark, ground, size, frame).reduce((best, next) =>
      clashes(next) < clashes(best) ? next : best,
    );
    taken.push(spot);
    caption.setLatLng(map.containerPointToLatLng(spot.getCenter()));
  }
}
