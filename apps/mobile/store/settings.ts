import { ONLY, type Settings } from '@/lib/storedFormat';

import { inTurn, put, useAppStore, type AppState } from './appStore';

const DEFAULT_SETTINGS: Settings = {
  id: ONLY,
  onboarded: false,
  units: 'kg',
  language: 'system',
};

export const selectSettings = (state: AppState) => state.settings[0] ?? DEFAULT_SETTINGS;

export const useSettings = () => useAppStore(selectSettings);

export const updateSettings = (change: Partial<Omit<Settings, 'id'>>) =>
  inTurn(() => put('settings', [{ ...selectSettings(useAppStore.getState()), ...change }]));
