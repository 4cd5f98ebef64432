import * as Linking from 'expo-linking';

import { i18n } from './i18n';

/** The way on from a refused permission, for a notice or a toast. */
export const openSettingsAction = () => ({
  label: i18n.t('common.openSettings'),
  onPress: () => void Linking.openSettings(),
});
