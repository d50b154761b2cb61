import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme, useWide } from '../../hooks';
import { SPACE, WIDTH } from '../../themes';
import { Pinned } from '../text';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends Partial<HeaderProps> {
  /** Stays under the header while the rest scrolls. */
  top?: ReactNode;
  /** The main action. It stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a map, which then fills the screen with no padding. */
  scroll?: boolean;
  /** The content scrolls back to its top when this changes. */
  scrollKey?: string;
  centred?: boolean;
  width?: 'narrow' | 'readable' | 'broad' | 'full';
  refreshing?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  onBack,
  top,
  footer,
  scroll = true,
  scrollKey,
  centred,
  width = 'readable',
  refreshing = false,
  onRefresh,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const safeArea = useSafePadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const column = [
    styles.column,
    width !== 'full' && { maxWidth: WIDTH[width] },
  ];

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.page }]}>
      <View style={column}>
        <Pinned>
          {title !== undefined && (
            <Header title={title} actions={actions} onBack={onBack} />
          )}
          {top}
        </Pinned>
      </View>
      {scroll ? (
        <KeyboardAwareScrollView
          key={scrollKey}
          bottomOffset={footerHeight + SPACE.huge}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrolled}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={() => void onRefresh()}
              />
            )
          }
        >
          <View style={[column, styles.content, centred && styles.centred]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: safeArea.paddingBottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              column,
              styles.footer,
              { backgroundColor: colors.page, borderColor: colors.separator },
            ]}
          >
            <Pinned>{footer}</Pinned>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The tab bar, or the side rail, already keeps clear of its own edge. */
function useSafePadding() {
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: inTabs && !wide ? 0 : insets.bottom,
    paddingLeft: inTabs && wide ? 0 : insets.left,
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  centred: { justifyContent: 'center' },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
