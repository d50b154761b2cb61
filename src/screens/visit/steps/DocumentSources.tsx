import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Icon, Row, Text } from '../../../components';
import { SPACE } from '../../../themes';

interface DocumentSourcesProps {
  onPhotograph: () => void;
  onPick: (from: 'images' | 'files') => unknown;
}

const TILE_WIDTH = 88;

export function DocumentSources({
  onPhotograph,
  onPick,
}: DocumentSourcesProps) {
  const { t } = useTranslation();
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  const sources = [
    [Camera, t('visit.documents.photograph'), onPhotograph],
    [Images, t('visit.documents.gallery'), () => onPick('images')],
    [FileUp, t('common.chooseFile'), () => onPick('files')],
  ] as const;

  return (
    <Row wrap align="stretch">
      {sources.map(([icon, label, onPress]) => (
        <Card
          key={label}
          flush
          onPress={onPress}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon icon={icon} tone="green" size={SPACE.xxl} />
          <Text variant="caption" centred style={styles.label}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  label: { alignSelf: 'stretch' },
});
