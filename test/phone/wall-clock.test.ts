import { expect, onTestFinished, test, vi } from 'vitest';
import { wallClock } from '../../src/services/wall-clock';

test('the hour after midnight is read right where it is called 24, as by Hermes on Android', () => {
  const { DateTimeFormat } = Intl;
  const spy = vi
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(function (locale, parts) {
      return new DateTimeFormat(locale, { ...parts, hourCycle: 'h24' });
    });
  onTestFinished(() => spy.mockRestore());

  expect(wallClock('Asia/Kolkata', Date.parse('2031-01-31T18:45:07Z'))).toEqual(
    {
      day: '2031-02-01',
      time: '00:15:07',
      offsetMinutes: 330,
    },
  );
});
