import { useState } from 'react';
import { Modal, Platform, StyleSheet, type View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardQuestion, useTheme } from '../../hooks';
import { SIZE, SPACE } from '../../themes';
import { Unpinned } from '../text';
import { DialogCard, type DialogContent } from './DialogCard';

interface DialogProps extends DialogContent {
  /** Its fields hold typed text, so closing asks first. */
  unsaved?: boolean;
}

// In a browser the keys go to what lies beneath until the fade has ended.
const ENTRANCE = Platform.OS === 'web' ? 'none' : 'fade';

const takeFocus = (card: View | null) => card?.focus();

/** Open for as long as it is rendered. */
export function Dialog({ unsaved, onClose, ...content }: DialogProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const question = useDiscardQuestion();
  const [asking, setAsking] = useState(false);
  const close = unsaved ? () => setAsking(!asking) : onClose;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={(asking ? question : content).title}
      animationType={reducedMotion ? 'none' : ENTRANCE}
      onRequestClose={close}
    >
      <KeyboardAwareScrollView
        bottomOffset={SIZE.button + SPACE.huge}
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.scrim,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <Unpinned>
          <DialogCard {...content} hidden={asking} onClose={close} />
          {/* Not a second modal: when two close at once, iOS can leave one over the app. */}
          {asking && (
            <DialogCard
              {...question}
              ref={takeFocus}
              onConfirm={onClose}
              onClose={close}
            />
          )}
        </Unpinned>
      </KeyboardAwareScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
});
