import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks';

interface LogoProps {
  size?: number;
}

/** An open door, with a proof mark. assets/logo.svg is the same drawing. */
export function Logo({ size = 122 }: LogoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('common.appName')}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <G
          fill="none"
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M14 99h14M76 21h16v78h14" stroke={colors.primary} />
          <Path
            d="M28 21l48-11v100l-48-11z"
            fill={colors.primary}
            stroke={colors.primary}
          />
          <Path d="M39 61l9 10 18-23" stroke={colors.onPrimary} />
        </G>
      </Svg>
    </View>
  );
}
