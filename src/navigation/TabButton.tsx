import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useTheme } from '../hooks';
import { RADIUS, SIZE, SPACE, tint } from '../themes';
import type { TabRoutes } from '../types/routes';

interface TabButtonProps {
  name: keyof TabRoutes;
  rail: boolean;
  selected: boolean;
  count: number;
  onPress: () => void;
}

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sun,
  Cases: DoorOpen,
  Map: MapIcon,
  Review: ClipboardCheck,
  Reports: ChartColumn,
  Sync: RefreshCw,
  Profile: CircleUser,
};

const LARGEST_COUNT = 99;
// Six labels have to share a small phone's width.
const LARGEST_TEXT_SCALE = 1.15;

export function TabButton({
  name,
  rail,
  selected,
  count,
  onPress,
}: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tab = t(`common.tabs.${name}`);
  const tone = selected ? 'green' : 'muted';

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('common.tabs.withCount', { tab, count }) : tab}
      aria-selected={selected}
      onPress={onPress}
      style={
        rail
          ? [
              styles.inRail,
              selected && { backgroundColor: tint(colors.primary) },
            ]
          : styles.inBar
      }
    >
      <Icon icon={ICONS[name]} tone={tone} />
      <Text
        variant={rail ? 'label' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      >
        {tab}
      </Text>
      {count > 0 && (
        <View
          style={[
            styles.badge,
            rail ? styles.badgeInRail : styles.badgeInBar,
            { backgroundColor: colors.primary },
          ]}
        >
          <Text
            variant="caption"
            tone="onPrimary"
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          >
            {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inBar: {
    flex: 1,
    minHeight: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    outlineOffset: -2,
  },
  inRail: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  badgeInBar: {
    position: 'absolute',
    top: 3,
    transform: [{ translateX: SPACE.lg }],
  },
  badgeInRail: { marginLeft: 'auto' },
});
