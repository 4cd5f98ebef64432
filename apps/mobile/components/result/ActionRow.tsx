import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { useRoom } from '@/hooks/layout/useRoom';

/** An icon with no tile, which keeps Result's many rows low and quiet beside the portraits. */
export function RowIcon({ name }: { name: IconName }) {
  return useRoom().largeText ? null : <Icon name={name} />;
}

export function ActionRow({ icon, ...row }: RowProps & { icon: IconName }) {
  return <Row leading={<RowIcon name={icon} />} {...row} />;
}
