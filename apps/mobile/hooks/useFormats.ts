import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '@/lib/rules/dates';
import { useRegion } from '@/store/region';

/** Dates and times in the app's language, in the form of the phone's region and clock setting. */
export function useFormats() {
  const { language } = useTranslation().i18n;
  const { regionCode, uses24hourClock } = useRegion();
  const locale = regionCode ? `${language}-${regionCode}` : language;
  return {
    /** Such as "en-GB", for numbers and pickers. */
    locale,
    date: (when: number | string) => formatDate(when, locale),
    weekday: (when: number | string) => formatDate(when, locale, 'weekday'),
    time: (instant: number) => formatTime(instant, locale, uses24hourClock),
  };
}
