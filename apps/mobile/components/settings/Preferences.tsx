import { LANGUAGES } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';

import { optionsOf } from '@/components/forms/controls';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { UNITS, type Settings } from '@/lib/storedFormat';
import { showSaveFailure } from '@/lib/toast';
import { updateSettings, useSettings } from '@/store/settings';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function Preferences() {
  const { t } = useTranslation();
  const { units, language } = useSettings();
  const change = (settings: Partial<Settings>) =>
    void updateSettings(settings).catch(showSaveFailure);

  return (
    <>
      <Card title={t('settings.units.title')} icon="scale-outline">
        <Segmented
          label={t('settings.units.title')}
          options={optionsOf(UNITS, (value) => t(`settings.units.${value}`))}
          value={units}
          onChange={(value) => change({ units: value })}
        />
      </Card>
      <Card title={t('settings.language.title')} icon="language-outline">
        <Segmented<string>
          label={t('settings.language.title')}
          options={optionsOf(LANGUAGE_CHOICES, (value) => t(`settings.language.${value}`))}
          value={language}
          onChange={(value) => change({ language: value })}
        />
      </Card>
    </>
  );
}
