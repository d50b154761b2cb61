import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../hooks';
import { SIZE, SPACE } from '../../themes';
import { IconButton } from '../buttons';
import { Text } from '../text';

export interface HeaderProps {
  title: string;
  actions?: ReactNode;
  /** Replaces the back arrow that a pushed screen gets by itself. */
  onBack?: () => void;
}

export function Header({ title, actions, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const wide = useWide();
  const goBack = onBack ?? (pushed ? navigation.goBack : undefined);
  const back = goBack && (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />
  );

  return (
    <View style={[styles.bar, wide && styles.wideBar]}>
      {wide ? back : <View style={styles.side}>{back}</View>}
      <Text
        role="heading"
        variant={wide ? 'subtitle' : 'strong'}
        numberOfLines={1}
        style={wide ? styles.wideTitle : styles.title}
      >
        {title}
      </Text>
      <View style={[styles.actions, wide ? styles.wideActions : styles.side]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  wideBar: { minHeight: 72, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  side: { flexGrow: 1, flexBasis: SIZE.touch, minWidth: SIZE.touch },
  title: { textAlign: 'center' },
  wideTitle: { flexGrow: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  wideActions: { gap: SPACE.sm },
});
