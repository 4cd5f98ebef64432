import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, useCareText } from '@/hooks/care/useCareText';
import { themedStyles } from '@/hooks/layout/useTheme';
import { petRoutes } from '@/lib/petRoutes';
import type { HealthEntry } from '@/lib/storedFormat';

import { TYPE_ICONS } from './typeIcons';

export const EntryRow = memo(function EntryRow({ entry }: { entry: HealthEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = useCareText();
  const title = text.title(entry);
  const typeName = t(`health.types.${entry.type}`);
  const edit = () => router.navigate(petRoutes.entryEditor(entry.petId, { recordId: entry.id }));

  return (
    <Touchable onPress={edit}>
      <Card flush>
        <Row
          icon={TYPE_ICONS[entry.type]}
          title={dotted(title, entry.weightKg !== null && text.weight(entry.weightKg))}
          subtitle={dotted(text.date(entry.date), title !== typeName && typeName)}
          trailing={<Icon name="chevron-forward" size={18} />}
        />
        {entry.notes !== '' && (
          <AppText color="quiet" numberOfLines={3} style={styles.notes}>
            {entry.notes}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
});

const useStyles = themedStyles(({ space }) => ({
  notes: { marginHorizontal: space.lg, marginTop: -space.xs, marginBottom: space.md },
}));
