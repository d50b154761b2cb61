import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

const formatsIn = lruMemoize((language: string) => {
  const counts = new Intl.NumberFormat(`${language}-IN`);
  const shares = new Intl.NumberFormat(language, {
    style: 'percent',
    maximumFractionDigits: 1,
  });
  return {
    count: (value: number) => counts.format(value),
    percent: (share: number) => shares.format(share),
  };
});

export const useNumbers = () => formatsIn(useTranslation().i18n.language);
