import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Point, Size } from '@/core/geometry';
import type { Quad } from '@/scanning/pageEdit';
import { getHandlePoint, moveHandle, type QuadHandle } from '@/scanning/quadHandles';

const TARGET_SIZE = 44;
/** One screen reader action moves a handle by this share of the image. */
const STEP = 0.02;

const HANDLE_LABELS = {
  corner: ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'],
  edge: ['Top edge', 'Right edge', 'Bottom edge', 'Left edge'],
};

const OUTWARD_DIRECTIONS = {
  corner: [
    { x: -1, y: -1 },
    { x: 1, y: -1 },
    { x: 1, y: 1 },
    { x: -1, y: 1 },
  ],
  edge: [
    { x: 0, y: -1 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: -1, y: 0 },
  ],
};

interface HandleAction {
  name: string;
  label: string;
  direction: Point;
}

function listActions({ type, index }: QuadHandle): HandleAction[] {
  const outward = OUTWARD_DIRECTIONS[type][index];
  const adjustActions = [
    { name: 'increment', label: 'Move outwards', direction: outward },
    { name: 'decrement', label: 'Move inwards', direction: { x: -outward.x, y: -outward.y } },
  ];
  if (type === 'edge') return adjustActions;
  return [
    ...adjustActions,
    { name: 'moveUp', label: 'Move up', direction: { x: 0, y: -1 } },
    { name: 'moveDown', label: 'Move down', direction: { x: 0, y: 1 } },
    { name: 'moveLeft', label: 'Move left', direction: { x: -1, y: 0 } },
    { name: 'moveRight', label: 'Move right', direction: { x: 1, y: 0 } },
  ];
}

function describePoint({ x, y }: Point): string {
  return `${Math.round(x * 100)}% from the left, ${Math.round(y * 100)}% from the top`;
}

interface CropHandleProps {
  handle: QuadHandle;
  quad: Quad;
  /** Follows the finger, ahead of `quad`. */
  visibleQuad: DerivedValue<Quad>;
  imageSize: Size;
  onChange: (quad: Quad) => void;
}

/** Draws a handle and lets a screen reader move it. `CropStage` receives the touches. */
export function CropHandle({
  handle,
  quad,
  visibleQuad,
  imageSize,
  onChange,
}: CropHandleProps): ReactElement {
  const actions = listActions(handle);
  const positionStyle = useAnimatedStyle(() => {
    const corners = visibleQuad.get();
    const { x, y } = getHandlePoint(corners, handle);
    const start = corners[handle.index];
    const angle = Math.atan2((y - start.y) * imageSize.height, (x - start.x) * imageSize.width);
    return {
      transform: [
        { translateX: x * imageSize.width },
        { translateY: y * imageSize.height },
        { rotate: `${angle.toFixed(3)}rad` },
      ],
    };
  });

  const applyAction = (actionName: string): void => {
    const direction = actions.find(action => action.name === actionName)?.direction;
    if (direction)
      onChange(moveHandle(quad, handle, { x: direction.x * STEP, y: direction.y * STEP }));
  };

  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={HANDLE_LABELS[handle.type][handle.index]}
      aria-valuetext={describePoint(getHandlePoint(quad, handle))}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
      style={[styles.target, positionStyle]}
    >
      <View
        className={`rounded-full border-accent-fill bg-white ${handle.type === 'corner' ? 'h-[26px] w-[26px] border-[3px]' : 'h-3 w-8 border-2'}`}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: -TARGET_SIZE / 2,
    top: -TARGET_SIZE / 2,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
