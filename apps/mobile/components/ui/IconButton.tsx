import { useTranslation } from 'react-i18next';

import { themedStyles } from '@/hooks/layout/useTheme';
import { goBack } from '@/lib/navigation';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  primary?: boolean;
}

export function IconButton({ icon, label, onPress, primary }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, primary && styles.primary]}
    >
      <Icon name={icon} size={22} color={primary ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />;
}

const useStyles = themedStyles(({ colors, radius, size }) => ({
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
