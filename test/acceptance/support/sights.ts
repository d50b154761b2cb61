import { expect } from '@jest/globals';
import { screen } from '@testing-library/react-native';

type Words = string | RegExp;

export const button = (name: Words) => screen.queryByRole('button', { name });

export const heading = (name: Words) => screen.queryByRole('heading', { name });

export const expectText = (words: Words) =>
  expect(screen.getAllByText(words)[0]).toBeOnTheScreen();

export const expectNoText = (words: Words) =>
  expect(screen.queryAllByText(words)).toHaveLength(0);
