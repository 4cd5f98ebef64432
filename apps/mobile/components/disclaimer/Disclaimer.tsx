import type { Species } from '@petbreed/catalog';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useRoom } from '@/hooks/layout/useRoom';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';

interface DisclaimerProps {
  /** Narrows the page that it opens, where the species is known. */
  species?: Species;
  /** As a stack screen's footer, where it never scrolls away. */
  pinned?: boolean;
  /** Beside a result, it also says what a photo cannot prove. */
  aboutPhoto?: boolean;
}

/** It has no way to be dismissed or cut short. */
export function Disclaimer({ species, pinned, aboutPhoto }: DisclaimerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { narrow } = useRoom();
  return (
    <Touchable
      role="link"
      testID="disclaimer"
      onPress={() => router.navigate({ pathname: '/vet-signs', params: species && { species } })}
      style={[
        styles.disclaimer,
        pinned ? [styles.pinned, { paddingBottom: Math.max(bottom, space.md) }] : styles.inline,
      ]}
    >
      {!narrow && <Icon name="medkit-outline" />}
      <AppText variant="caption" style={styles.text}>
        {t(aboutPhoto ? 'disclaimer.photo' : 'disclaimer.text')}
        {'\n'}
        <AppText variant="captionBold" color="accent" style={styles.link}>
          {t('disclaimer.link')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  disclaimer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    backgroundColor: colors.raised,
    borderColor: colors.accentEdge,
  },
  inline: { borderWidth: 1, borderRadius: radius.card },
  pinned: { borderTopWidth: 1, paddingHorizontal: space.lg },
  text: { flex: 1 },
  link: { textDecorationLine: 'underline' },
}));
