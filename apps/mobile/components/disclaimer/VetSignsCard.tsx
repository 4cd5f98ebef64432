import type { Species } from '@petbreed/catalog';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Bullet } from '@/components/ui/Bullet';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/hooks/layout/useTheme';
import { vetSigns, type Urgency } from '@/lib/rules/vetSigns';

const LOOKS = {
  now: { icon: 'alert-circle', color: 'danger' },
  today: { icon: 'call', color: 'accent' },
} as const;

export function VetSignsCard({ urgency, species }: { urgency: Urgency; species?: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = LOOKS[urgency];
  return (
    <Card flush>
      <View style={[styles.heading, styles[urgency]]}>
        <Icon name={icon} color={color} size={24} />
        <AppText role="heading" aria-level={2} variant="section" color={color} style={styles.title}>
          {t(`vet.${urgency}`)}
        </AppText>
      </View>
      {vetSigns(urgency, species).map(({ group, signs }) => (
        <View key={group} style={styles.group}>
          <AppText role="heading" aria-level={3} variant="row">
            {t(`vet.groups.${group}`)}
          </AppText>
          {signs.map(({ id, only }) => (
            <Bullet key={id} color={color}>
              <AppText>
                {t(`vet.signs.${id}`)}
                {only && !species && <AppText color="quiet"> {t(`vet.only.${only}`)}</AppText>}
              </AppText>
            </Bullet>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  now: { backgroundColor: colors.dangerWash },
  today: { backgroundColor: colors.accentWash },
  title: { flex: 1 },
  group: { gap: space.sm, padding: space.lg, borderTopWidth: 1, borderColor: colors.hairline },
}));
