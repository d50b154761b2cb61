import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ThemeContext,
  ToastContext,
  useAnnouncement,
  usePlatform,
  useTheme,
  type ToastKind,
} from '../../hooks';
import { RADIUS, SIZE, SPACE, THEMES, WIDTH } from '../../themes';
import { Icon } from '../icons';
import { Text } from '../text';

const KINDS = {
  done: { icon: CircleCheck, tone: 'green', shownMs: 4000 },
  failed: { icon: CircleAlert, tone: 'red', shownMs: 8000 },
} as const;

export function ToastProvider({ children }: PropsWithChildren) {
  // The other theme's colours, so that it stands out from the cards beneath.
  const inverse = useTheme().dark ? THEMES.light : THEMES.dark;
  const { clock } = usePlatform();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<
    { message: string } & (typeof KINDS)[ToastKind]
  >();
  const show = useCallback(
    (message: string, kind: ToastKind = 'done') =>
      setToast({ message, ...KINDS[kind] }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(
    () => toast && clock.after(toast.shownMs, () => setToast(undefined)),
    [clock, toast],
  );

  return (
    <ToastContext value={show}>
      {children}
      <KeyboardStickyView
        role="status"
        style={[styles.dock, { marginBottom: insets.bottom }]}
      >
        {toast && (
          <Animated.View
            entering={FadeIn.duration(150)}
            style={[styles.toast, { backgroundColor: inverse.colors.card }]}
          >
            <ThemeContext value={inverse}>
              <Icon icon={toast.icon} tone={toast.tone} />
              <Text variant="label">{toast.message}</Text>
            </ThemeContext>
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    // Clear of the tab bar, and of a button at the foot.
    bottom: SIZE.tabBar + SIZE.button + SPACE.huge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: WIDTH.narrow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
  },
});
