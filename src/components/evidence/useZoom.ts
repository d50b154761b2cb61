import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

interface Frame {
  width: number;
  height: number;
}

const FITTED = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, drag and double tap for a picture that fills the frame and never leaves it. */
export function useZoom({ width, height }: Frame) {
  const view = useSharedValue(FITTED);

  const within = (scale: number, x: number, y: number) => {
    'worklet';
    const slack = (scale - 1) / 2;
    return {
      scale,
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
    };
  };

  const moved = (byX: number, byY: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    return within(scale, x + byX, y + byY);
  };

  // What lies under the given point of the frame stays there.
  const zoomed = (factor: number, atX: number, atY: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    const ratio = clamp(scale * factor, 1, MAX_SCALE) / scale;
    return within(
      scale * ratio,
      x * ratio + (atX - width / 2) * (1 - ratio),
      y * ratio + (atY - height / 2) * (1 - ratio),
    );
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        view.set(zoomed(scaleChange, focalX, focalY));
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        view.set(moved(changeX, changeY));
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: ({ x, y }) => {
        view.set(
          view.get().scale > 1 ? FITTED : zoomed(DOUBLE_TAP_SCALE, x, y),
        );
      },
    }),
  );

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    zoomBy: (factor: number) => view.set(zoomed(factor, width / 2, height / 2)),
    moveBy: (byX: number, byY: number) => view.set(moved(byX, byY)),
  };
}
