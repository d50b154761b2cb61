import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm, type Question } from './useConfirm';
import { useDiscardQuestion } from './useDiscardQuestion';
import { usePlatform } from './usePlatform';

/**
 * Asks before the screen is left with unsaved text. After a save, call the
 * returned function and then leave.
 */
export function useLeaveGuard(
  unsaved: boolean,
  question?: Question,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const discardQuestion = useDiscardQuestion();
  const { desk } = usePlatform();
  const saved = useRef(false);

  useEffect(() => (unsaved ? desk?.holdPage() : undefined), [desk, unsaved]);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) {
      leave();
    } else {
      void confirm(question ?? discardQuestion).then(
        agreed => agreed && leave(),
      );
    }
  });

  return () => {
    saved.current = true;
  };
}
