import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../hooks';
import { useEvidenceUri } from '../../redux';
import { RADIUS } from '../../themes';
import { Touchable, type Action } from '../buttons';
import { Icon } from '../icons';
import { thumbSourceOf, type EvidenceFile } from './evidence-file';

interface EvidenceThumbProps extends Action {
  file: EvidenceFile;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

const ICON_SIZE = 32;

export function EvidenceThumb({
  file,
  label,
  onPress,
  style,
}: EvidenceThumbProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.frame, { backgroundColor: colors.quietCard }, style]}
    >
      <Picture file={file} />
    </Touchable>
  );
}

function Picture({ file }: Pick<EvidenceThumbProps, 'file'>) {
  const { colors } = useTheme();
  const source = thumbSourceOf(file);
  const { currentData: uri, isError } = useEvidenceUri(source);

  if (source === null) {
    const icon = file.source ? FileText : CloudUpload;
    return <Icon icon={icon} tone="muted" size={ICON_SIZE} />;
  }
  if (isError) {
    return <Icon icon={ImageOff} tone="muted" size={ICON_SIZE} />;
  }
  return uri === undefined ? (
    <ActivityIndicator aria-hidden color={colors.muted} />
  ) : (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
  },
});
