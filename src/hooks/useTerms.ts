import type { Translate } from '@doorproof/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** The words that the app shares with the server, in the user's language. */
export function useTerms(): Translate {
  const { t } = useTranslation();
  return useCallback(
    (key, values) => t(`terms.${key}`, key, { replace: values }),
    [t],
  );
}
