import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Photo } from '@/components/ui/Photo';
import { useFrameGesture, type FrameControl } from '@/hooks/identify/useFrameGesture';
import { themedStyles, useTheme } from '@/hooks/layout/useTheme';
import { usePhotoShape } from '@/hooks/photo/usePhotoShape';
import { useStoredPhoto } from '@/hooks/photo/useStoredPhoto';
import type { Size } from '@/lib/rules/photoSize';

import { Frame } from './Frame';

/** The whole photo, as large as there is room for, under a frame that can be dragged. */
export function FramedPhoto({ photo, ...control }: FrameControl & { photo: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Room around the photo, so that a corner at its very edge can still be caught.
  const margin = useTheme().space.sm;
  const uri = useStoredPhoto(photo);
  const shape = usePhotoShape(uri) ?? 1;
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });

  const width = Math.max(
    1,
    Math.min(stage.width - 2 * margin, (stage.height - 2 * margin) * shape),
  );
  const height = width / shape;
  const place = { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height };
  const gesture = useFrameGesture(place, control);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        <View style={[styles.picture, { left: place.x, top: place.y, width, height }]}>
          <Photo uri={uri} label={t('identify.yourPhoto')} style={StyleSheet.absoluteFill} />
          <Frame region={control.region} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles(() => ({
  stage: { flexGrow: 1, minHeight: 180, cursor: 'pointer' },
  // Touches go to the stage, and a browser cannot start dragging the picture itself.
  picture: { position: 'absolute', pointerEvents: 'none' },
}));
