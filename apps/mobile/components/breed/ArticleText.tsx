import { useTranslation } from 'react-i18next';

import { AppText, type AppTextProps } from '@/components/ui/AppText';

/** Text from a breed's article, which screen readers should pronounce as English. */
export function ArticleText(props: AppTextProps) {
  return <AppText accessibilityLanguage="en" {...props} />;
}

export function EnglishOnlyNote() {
  const { t, i18n } = useTranslation();
  if (i18n.language === 'en') return null;
  return (
    <AppText variant="caption" color="quiet">
      {t('breed.englishOnly')}
    </AppText>
  );
}
