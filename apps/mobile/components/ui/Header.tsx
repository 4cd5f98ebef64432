import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { BackButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Stack screens have a back button and a smaller title; tabs have the large title. */
  back?: boolean;
  action?: ReactNode;
}

export function Header({ title, subtitle, back, action }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {back && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={back ? 'section' : 'title'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && <AppText color="quiet">{subtitle}</AppText>}
      </View>
      {action}
    </View>
  );
}

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="section" style={useStyles().section}>
      {title}
    </AppText>
  );
}

const useStyles = themedStyles(({ space, size }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch + 2 * space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  section: { marginTop: space.md },
  titles: { flex: 1 },
}));
