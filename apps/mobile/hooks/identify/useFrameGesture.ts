import { useRef, type Dispatch, type SetStateAction } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { dragged, regionAround, scaled, type Point, type Region } from '@/lib/rules/region';

export interface FrameControl {
  region: Region;
  onChange: Dispatch<SetStateAction<Region>>;
  disabled: boolean;
}

/** How near a corner a finger must land to hold it. */
const REACH = 32;
const TAP_SLOP = 4;

/** Drag, pinch and tap, on a view in which the photo lies at `photo`, in points. */
export function useFrameGesture(photo: Region, { region, onChange, disabled }: FrameControl) {
  const before = useRef({ region, touch: { x: 0, y: 0 } });
  const inPhoto = ({ x, y }: Point) => ({
    x: (x - photo.x) / photo.width,
    y: (y - photo.y) / photo.height,
  });
  const reach = { width: REACH / photo.width, height: REACH / photo.height };

  /* eslint-disable react-hooks/refs -- A gesture calls these on touch, never while rendering. */
  const drag = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .maxPointers(1)
    .onBegin((touch) => (before.current = { region, touch: inPhoto(touch) }))
    .onUpdate((touch) =>
      onChange(dragged(before.current.region, before.current.touch, inPhoto(touch), reach)),
    );
  /* eslint-enable react-hooks/refs */
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    onChange((current) => scaled(current, scaleChange)),
  );
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onStart((touch) => onChange(regionAround(inPhoto(touch), region)));

  return Gesture.Simultaneous(
    ...[drag, pinch, tap].map((gesture) => gesture.runOnJS(true).enabled(!disabled)),
  );
}
