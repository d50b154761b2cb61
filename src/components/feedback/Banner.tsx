import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement, useTheme } from '../../hooks';
import { RADIUS, SPACE, tint, type Tone } from '../../themes';
import { LinkButton, type Action } from '../buttons';
import { Icon } from '../icons';
import { Column } from '../layout';
import { Text } from '../text';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
  children?: ReactNode;
}

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  red: CircleAlert,
  amber: TriangleAlert,
  green: CircleCheck,
};

export function Banner({
  tone = 'blue',
  icon,
  title,
  message,
  action,
  children,
}: BannerProps) {
  const { colors } = useTheme();
  const urgent = tone === 'red';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint(colors[tone]) }]}
    >
      <Icon icon={icon ?? ICONS[tone] ?? Info} tone={tone} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {children}
        {action && (
          <View style={styles.action}>
            <LinkButton {...action} tone={tone} />
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  action: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
});
