import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks';

interface LogoProps {
  size?: number;
}

/** A door in its frame, with a proof mark. assets/logo.svg is the same drawing. */
export function Logo({ size = 122 }: LogoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path d="M35 97V50a25 25 0 0 1 50 0v47z" fill={colors.primary} />
        <G
          fill="none"
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path
            d="M24 108V50a36 36 0 0 1 72 0v58M12 108h96"
            stroke={colors.primary}
          />
          <Path d="M47 64l9 10 17-22" stroke={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}
