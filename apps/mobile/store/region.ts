import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';

const readRegion = () => ({
  // A language chosen for this app alone heads the list, and may name no region.
  regionCode: getLocales().find((locale) => locale.regionCode)?.regionCode,
  /** Null in a browser, which does not tell. */
  uses24hourClock: getCalendars()[0].uses24hourClock,
});

/** Read once for all rows: the library's own hooks would call the system for each. */
export const useRegion = create(readRegion);

/** For when the app returns from the phone's settings. Android announces no change of clock. */
export const refreshRegion = () => useRegion.setState(readRegion());
