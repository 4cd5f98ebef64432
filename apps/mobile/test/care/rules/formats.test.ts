import { act, renderHook } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { useFormats } from '@/hooks/useFormats';
import { i18n } from '@/lib/i18n';
import { refreshRegion } from '@/store/region';

import { at } from '../../support/records';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => []),
  getCalendars: jest.fn(() => [{}]),
}));

test.each([
  ['en', ['GB'], true, '16 Jan 2027, 08:00', '00:30'],
  ['en', ['GB'], false, '16 Jan 2027, 8:00 am', '12:30 am'],
  ['en', ['GB'], null, '16 Jan 2027, 08:00', '00:30'],
  ['en', ['US'], true, 'Jan 16, 2027, 08:00', '00:30'],
  ['en', ['US'], null, 'Jan 16, 2027, 8:00 AM', '12:30 AM'],
  ['en', ['', 'GB'], true, '16 Jan 2027, 08:00', '00:30'],
  ['en', [null], false, 'Jan 16, 2027, 8:00 AM', '12:30 AM'],
  ['es', ['ES'], true, '16 ene 2027, 08:00', '00:30'],
  ['es', ['MX'], false, '16 ene 2027, 8:00 a.m.', '12:30 a.m.'],
])('%s in %j, 24-hour clock %s: %s', async (language, regions, uses24hourClock, morning, night) => {
  await i18n.changeLanguage(language);
  const { result } = renderHook(useFormats);
  jest.mocked(getLocales).mockReturnValue(regions.map((regionCode) => ({ regionCode })) as any);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }] as any);
  act(refreshRegion);

  const { date, time } = result.current;
  const texts = [
    `${date('2027-01-16')}, ${time(at('2027-01-16 08:00'))}`,
    time(at('2027-01-16 00:30')),
  ];
  expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual([morning, night]);
});
