import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useContentStyle } from '@/hooks/layout/useContentStyle';
import { themedStyles } from '@/hooks/layout/useTheme';

import { AppText } from './AppText';
import { BackButton } from './IconButton';
import { Screen } from './Screen';

interface HeroScreenProps {
  /** Shown beside the back button once the hero's picture has scrolled away. */
  title: string;
  hero: ReactNode;
  /** The height of the hero's picture, over which the back button floats. */
  pictureHeight: number;
  /** A button opposite the back button. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const BAR_HEIGHT = 60;

/** A page that opens with a full-width picture. */
export function HeroScreen(props: HeroScreenProps) {
  const { title, hero, pictureHeight, action, footer, children } = props;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const [scrolled, setScrolled] = useState(false);
  return (
    <Screen layout="fixed" footer={footer}>
      <View style={[styles.bar, scrolled && styles.solid]}>
        <BackButton />
        {scrolled && (
          <AppText aria-hidden variant="section" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {action}
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > pictureHeight - BAR_HEIGHT)
        }
      >
        {hero}
        <View style={[contentStyle, styles.content]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
    justifyContent: 'space-between',
    zIndex: 1,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  solid: {
    pointerEvents: 'auto',
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: { flex: 1 },
  content: { paddingTop: space.md, gap: space.md },
}));
