import { useCallback, useState, type PropsWithChildren } from 'react';
import { ConfirmContext, type Question } from '../../hooks';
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
