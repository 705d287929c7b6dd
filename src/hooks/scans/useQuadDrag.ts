import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '@/core/geometry';
import type { Quad } from '@/scanning/pageEdit';
import {
  findNearestHandle,
  getHandlePoint,
  moveHandle,
  type QuadHandle,
} from '@/scanning/quadHandles';
import { useServices } from '@/services/ServicesContext';

/** The gesture's view extends this far past the image, so that a handle on the border is whole. */
export const CROP_MARGIN = 24;
const GRAB_DISTANCE = 48;

interface Drag {
  handle: QuadHandle;
  startTouch: Point;
  startQuad: Quad;
  /** Undefined until the finger moves. */
  movedQuad?: Quad;
}

export interface QuadDrag {
  gesture: PanGesture;
  visibleQuad: DerivedValue<Quad>;
  /** The normalised position of the handle under the finger. */
  activePoint: DerivedValue<Point | undefined>;
}

/**
 * Drags the nearest handle on the UI thread and calls `onChange` when the finger lifts. A new
 * `quad`, such as a late detection result, does not disturb a drag.
 */
export function useQuadDrag(quad: Quad, imageSize: Size, onChange: (quad: Quad) => void): QuadDrag {
  const { haptics } = useServices();
  const restingQuad = useSharedValue(quad);
  const drag = useSharedValue<Drag | undefined>(undefined);
  useEffect(() => restingQuad.set(quad), [restingQuad, quad]);

  const playGrabEffect = (): void => haptics.playEffect('selection');

  const gesture = usePanGesture({
    testID: 'crop-drag',
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      const startQuad = restingQuad.get();
      const touch = { x: x - CROP_MARGIN, y: y - CROP_MARGIN };
      const handle = findNearestHandle(startQuad, imageSize, touch, GRAB_DISTANCE);
      if (!handle) return;
      drag.set({ handle, startTouch: { x, y }, startQuad });
      scheduleOnRN(playGrabEffect);
    },
    onUpdate: ({ x, y }) => {
      const current = drag.get();
      if (!current) return;
      const offset = {
        x: (x - current.startTouch.x) / imageSize.width,
        y: (y - current.startTouch.y) / imageSize.height,
      };
      drag.set({ ...current, movedQuad: moveHandle(current.startQuad, current.handle, offset) });
    },
    onFinalize: () => {
      const movedQuad = drag.get()?.movedQuad;
      if (movedQuad) {
        restingQuad.set(movedQuad);
        scheduleOnRN(onChange, movedQuad);
      }
      drag.set(undefined);
    },
  });

  const visibleQuad = useDerivedValue(() => {
    const current = drag.get();
    return current?.movedQuad ?? current?.startQuad ?? restingQuad.get();
  });
  const activePoint = useDerivedValue(() => {
    const current = drag.get();
    return current && getHandlePoint(visibleQuad.get(), current.handle);
  });
  return { gesture, visibleQuad, activePoint };
}
