import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { FrameControl } from '@/hooks/identify/useFrameGesture';
import { themedStyles } from '@/hooks/layout/useTheme';
import { moved, placeOf, scaled, type Region } from '@/lib/rules/region';

const STEP = 0.1;
const GROWTH = 1.25;

const step = <Id extends string>(id: Id, icon: IconName, apply: (region: Region) => Region) => ({
  id,
  icon,
  apply,
});

const GROUPS = [
  [
    step('left', 'arrow-back', (region) => moved(region, { x: -STEP, y: 0 })),
    step('up', 'arrow-up', (region) => moved(region, { x: 0, y: -STEP })),
    step('down', 'arrow-down', (region) => moved(region, { x: 0, y: STEP })),
    step('right', 'arrow-forward', (region) => moved(region, { x: STEP, y: 0 })),
  ],
  [
    step('smaller', 'contract', (region) => scaled(region, 1 / GROWTH)),
    step('larger', 'expand', (region) => scaled(region, GROWTH)),
  ],
];

/** Moves and sizes the frame without a drag, and says where it then lies. */
export function FrameButtons({ region, onChange }: FrameControl) {
  const { t } = useTranslation();
  const styles = useStyles();

  function describe(frame: Region) {
    const { row, column } = placeOf(frame);
    return t('identify.zoom.position', {
      place: t(`identify.zoom.places.${row}.${column}`),
      percent: Math.round(frame.width * frame.height * 100),
    });
  }

  function change(frame: Region) {
    onChange(frame);
    AccessibilityInfo.announceForAccessibility(describe(frame));
  }

  return (
    <>
      <AppText role="status" variant="caption" color="quiet" centered>
        {describe(region)}
      </AppText>
      <View style={styles.groups}>
        {GROUPS.map((steps, index) => (
          <View key={index} style={styles.group}>
            {steps.map(({ id, icon, apply }) => (
              <Touchable
                key={id}
                aria-label={t(`identify.zoom.steps.${id}`)}
                onPress={() => change(apply(region))}
                style={styles.step}
              >
                <Icon name={icon} color="accent" />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  groups: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
  group: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  step: { alignItems: 'center', justifyContent: 'center' },
}));
