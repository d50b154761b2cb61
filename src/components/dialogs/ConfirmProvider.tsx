import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { ConfirmContext, type Question } from '../../hooks';
import { selectUser, useAppSelector } from '../../redux';
import { Dialog } from './Dialog';

interface OpenQuestion {
  question: Question;
  resolve: (agreed: boolean) => void;
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [open, setOpen] = useState<OpenQuestion>();
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => setOpen({ question, resolve })),
    [],
  );

  // A question put to one user is not for the next to answer.
  const userId = useAppSelector(state => selectUser(state)?.id);
  useEffect(() => setOpen(undefined), [userId]);

  function answer(agreed: boolean) {
    setOpen(undefined);
    open?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && (
        <Dialog
          {...open.question}
          onConfirm={() => answer(true)}
          onClose={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
}
