import { BlurView } from 'expo-blur';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/hooks/layout/useTheme';

export const TABS = [
  { route: 'index', label: 'today', icon: 'sunny' },
  { route: 'identify', label: 'identify', icon: 'scan' },
  { route: 'encyclopedia', label: 'encyclopedia', icon: 'book' },
  { route: 'pets', label: 'pets', icon: 'paw' },
  { route: 'settings', label: 'settings', icon: 'settings' },
] as const;

const BLURRED = Platform.OS === 'ios';

/** Our own bar: equal fifths would cut "Encyclopedia" short at a readable size on small phones. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {BLURRED && (
        <BlurView tint="systemChromeMaterialDark" intensity={100} style={StyleSheet.absoluteFill} />
      )}
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={23} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {t(`common.tabs.${label}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, size }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: BLURRED ? undefined : colors.page,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
