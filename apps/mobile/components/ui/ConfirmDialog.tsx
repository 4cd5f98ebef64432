import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmDialogProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  destructive?: boolean;
  confirmDisabled?: boolean;
}

/** One question. Children go between the message and the buttons. */
export function ConfirmDialog(props: ConfirmDialogProps) {
  const {
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    destructive,
    confirmDisabled,
    children,
    ...sheet
  } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <AppText color="quiet">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={sheet.onClose} />
    </Sheet>
  );
}
