import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSheet } from '@/hooks/layout/useSheet';
import { SHARE_ACTION, shareView } from '@/lib/share';

import { SharePicture, type SharePictureProps } from './SharePicture';

/** Shows the very picture that would leave the phone, and sends it only on a further tap. */
export function ShareButton(props: SharePictureProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const picture = useRef<View>(null);
  const [status, setStatus] = useState<'busy' | 'failed'>();

  async function share() {
    if (!picture.current) return;
    setStatus('busy');
    try {
      await shareView(picture.current, t('result.share.title'));
      setStatus(undefined);
    } catch {
      setStatus('failed');
    }
  }

  function open() {
    setStatus(undefined);
    sheet.open();
  }

  const footer = (
    <>
      {status === 'failed' && <Notice tone="danger" message={t('result.share.failed')} />}
      <Button label={t(`result.share.${SHARE_ACTION}`)} busy={status === 'busy'} onPress={share} />
    </>
  );

  return (
    <>
      <IconButton icon="share-outline" label={t('result.share.open')} onPress={open} />
      <Sheet {...sheet.props} title={t('result.share.title')} footer={footer}>
        <SharePicture ref={picture} {...props} />
      </Sheet>
    </>
  );
}
