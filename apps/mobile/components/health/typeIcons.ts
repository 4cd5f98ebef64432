import type { IconName } from '@/components/ui/Icon';
import type { EntryType } from '@/lib/storedFormat';

export const TYPE_ICONS: Record<EntryType, IconName> = {
  vaccination: 'shield-checkmark-outline',
  deworming: 'bug-outline',
  checkup: 'pulse-outline',
  bath: 'water-outline',
  nail_trim: 'cut-outline',
  weight: 'scale-outline',
  neuter: 'bandage-outline',
  other: 'document-text-outline',
};
