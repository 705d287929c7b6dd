import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { BILLING_OUTCOMES } from '../../billing/FakeBilling';
import {
  CAMERA_PHOTOS,
  SAMPLE_NAMES,
  type ImageSampleName,
  type SampleName,
} from '../../samples/samples';
import type { DevControls } from '../devControls';
import { devSettings } from '../devSettings';
import { FileButton, SelectField, SettingField } from './fields';

interface SectionProps {
  getControls: () => DevControls;
}

const CAMERA_SCENES = ['cycle', ...(Object.keys(CAMERA_PHOTOS) as ImageSampleName[])] as const;

export function BillingSection(): ReactElement {
  const subscription = useStore(devSettings, settings => settings.subscription);

  function setExpiry(expiry: Date | null): void {
    const plan = subscription?.plan ?? 'monthly';
    devSettings.setState({ subscription: expiry && { plan, expiresAt: expiry.toISOString() } });
  }

  return (
    <fieldset>
      <legend>Store</legend>
      <SettingField label="Outcome" settingKey="billingOutcome" options={BILLING_OUTCOMES} />
      <label>
        Subscription expiry
        <input
          type="date"
          value={subscription?.expiresAt.slice(0, 10) ?? ''}
          onChange={({ target }) => setExpiry(target.valueAsDate)}
        />
      </label>
    </fieldset>
  );
}

export function CameraSection({ getControls }: SectionProps): ReactElement {
  return (
    <fieldset>
      <legend>Photos and camera</legend>
      <SettingField
        label="Photo permission"
        settingKey="photoPermission"
        options={['granted', 'denied']}
      />
      <SettingField
        label="Camera permission"
        settingKey="cameraPermission"
        options={['granted', 'ask', 'denied']}
      />
      <SettingField
        label="Camera hardware"
        settingKey="cameraHardware"
        options={['working', 'absent', 'busy', 'captureFails']}
      />
      <SettingField label="Camera scene" settingKey="cameraScene" options={CAMERA_SCENES} />
      <FileButton label="Scene from disk…" onPick={([file]) => getControls().setCameraFile(file)} />
    </fieldset>
  );
}

export function ShareSection({ getControls }: SectionProps): ReactElement {
  const [sampleName, setSampleName] = useState<SampleName>('Sunset.jpg');
  const [text, setText] = useState('Gate 14, boarding at 08:05');
  return (
    <fieldset>
      <legend>Share to Platen</legend>
      <SelectField
        label="Sample"
        options={SAMPLE_NAMES}
        value={sampleName}
        onChange={setSampleName}
      />
      <label>
        Text
        <input value={text} onChange={({ target }) => setText(target.value)} />
      </label>
      <button onClick={() => void getControls().shareFiles([sampleName])}>Share sample</button>
      <button onClick={() => getControls().shareText(text)}>Share text</button>
      <FileButton label="From disk…" onPick={files => void getControls().shareFiles(files)} />
    </fieldset>
  );
}

export function DeviceSection({
  getControls,
  onRestart,
}: SectionProps & { onRestart: () => void }): ReactElement {
  function leaveAndReturn(): void {
    getControls().setAppState('background');
    getControls().setAppState('active');
  }

  return (
    <fieldset>
      <legend>Device</legend>
      <SettingField label="Storage" settingKey="storageSpace" options={['available', 'full']} />
      <SettingField
        label="Database"
        settingKey="database"
        options={['readable', 'locked', 'damaged']}
      />
      <SettingField
        label="Imaging delay (ms)"
        settingKey="imagingDelayMs"
        options={[0, 1000, 60_000]}
      />
      <SettingField
        label="Clock offset (days)"
        settingKey="clockOffsetDays"
        options={[-7, -1, 0, 1, 8, 31]}
      />
      <button onClick={leaveAndReturn}>Leave and return</button>
      <button onClick={onRestart}>Restart</button>
      <button onClick={() => void getControls().eraseData().then(onRestart)}>Reset data</button>
    </fieldset>
  );
}
