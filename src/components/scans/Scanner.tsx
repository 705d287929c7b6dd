import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useAddPhotos } from '@/hooks/scans/useAddPhotos';
import { useCamera, type CameraState } from '@/hooks/scans/useCamera';
import { useCapture } from '@/hooks/scans/useCapture';
import { useScanSession, type ScanSession } from '@/hooks/scans/useScanSession';
import type { RootStackParams } from '@/navigation/routes';
import { formatPageName } from '@/scanning/scanDoc';
import { useTheme } from '@/theme/ThemeScope';
import { BackButton } from '../common/BackButton';
import { BottomBar } from '../common/BottomBar';
import { ScreenHeader } from '../common/ScreenHeader';
import { Touchable } from '../common/Touchable';
import { CameraMessage } from './CameraMessage';
import { CaptureGuide } from './CaptureGuide';
import { ScanModeBar } from './ScanModeBar';
import { ShutterBar } from './ShutterBar';
import { StageLayout } from './StageLayout';
import { Viewfinder } from './Viewfinder';

const LIVE_STATES: CameraState[] = ['starting', 'ready'];

function getTitle(
  { kind, pageIndex, isRetake, remainingPageCount }: ScanSession,
  isLive: boolean,
): string {
  const pageName = formatPageName(kind, pageIndex);
  if (isRetake) return `Retake ${pageName.toLowerCase()}`;
  return isLive && remainingPageCount > 0 ? pageName : 'Scan';
}

export function Scanner({ params }: { params: RootStackParams['Scanner'] }): ReactElement {
  const session = useScanSession(params);
  const [camera, cameraRef] = useCamera();
  const capture = useCapture(session, cameraRef);
  const addPhotos = useAddPhotos(session);
  const isLive = LIVE_STATES.includes(camera.state);

  const header = (
    <ScreenHeader
      title={getTitle(session, isLive)}
      left={<BackButton variant="close" />}
      right={
        camera.hasTorch && <TorchSwitch isOn={camera.isTorchOn} onPress={camera.toggleTorch} />
      }
    />
  );
  const stage = (
    <>
      <Viewfinder camera={camera} cameraRef={cameraRef}>
        <CaptureGuide session={session} capture={capture} />
      </Viewfinder>
      <CameraMessage camera={camera} onAddPhotos={addPhotos} />
    </>
  );
  // Without a camera, the controls only serve to finish a scan that was made from photos.
  const controls = (isLive || session.scan) && (
    <BottomBar>
      <ScanModeBar session={session} isBusy={capture.isCapturing} onAddPhotos={addPhotos} />
      <ShutterBar
        scan={session.isRetake ? undefined : session.scan}
        canCapture={camera.state === 'ready' && session.remainingPageCount > 0}
        isBusy={capture.isCapturing}
        onCapture={capture.capturePage}
      />
    </BottomBar>
  );
  return <StageLayout header={header} stage={stage} controls={controls} />;
}

function TorchSwitch({ isOn, onPress }: { isOn: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label="Torch"
      aria-checked={isOn}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <Zap
        size={22}
        color={isOn ? colors.yellow : colors.foreground}
        fill={isOn ? colors.yellow : 'none'}
        aria-hidden
      />
    </Touchable>
  );
}
