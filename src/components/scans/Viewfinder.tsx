import { useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Point } from '@/core/geometry';
import type { CameraSession } from '@/hooks/scans/useCamera';
import type { CameraHandle } from '@/services/CameraService';
import { useServices } from '@/services/ServicesContext';

const FOCUS_RING_DURATION_MS = 900;

interface ViewfinderProps {
  camera: CameraSession;
  cameraRef: RefObject<CameraHandle | null>;
  /** Drawn over the live view. They take no touches. */
  children: ReactNode;
}

/** The live view. A tap focuses on that point. */
export function Viewfinder({ camera, cameraRef, children }: ViewfinderProps): ReactElement {
  const { CameraView } = useServices().camera;
  const [focusPoint, setFocusPoint] = useState<Point>();
  useEffect(() => {
    if (!focusPoint) return;
    const timer = setTimeout(() => setFocusPoint(undefined), FOCUS_RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  const focusAtTouch = ({ nativeEvent }: GestureResponderEvent): void => {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setFocusPoint(point);
    void cameraRef.current?.focusAt(point);
  };

  return (
    <View className="absolute inset-0 overflow-hidden">
      {camera.isMounted && (
        <CameraView
          ref={cameraRef}
          isActive={camera.isActive}
          isTorchOn={camera.isTorchOn}
          onStatusChange={camera.setStatus}
        />
      )}
      {camera.state === 'ready' && (
        <>
          <View className="absolute inset-0">{children}</View>
          {focusPoint && (
            <View
              className="absolute -ml-9 -mt-9 h-[72px] w-[72px] rounded-full border-2 border-yellow"
              style={{ left: focusPoint.x, top: focusPoint.y }}
            />
          )}
          {/* It has no children, so a touch's location is relative to the live view. */}
          <View
            testID="viewfinder"
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={focusAtTouch}
          />
        </>
      )}
    </View>
  );
}
