import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

const formatsIn = lruMemoize((locale: string) => {
  const counts = new Intl.NumberFormat(locale);
  const shares = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  return {
    count: (value: number) => counts.format(value),
    percent: (share: number) => shares.format(share),
  };
});

export const useNumbers = () => formatsIn(useTranslation().i18n.language);
