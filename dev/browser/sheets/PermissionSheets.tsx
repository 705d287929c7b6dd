import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { devSettings } from '../devSettings';
import { Sheet } from './Sheet';

const PERMISSION_LABELS = [
  ['cameraPermission', 'Camera'],
  ['photoPermission', 'Photos'],
] as const;

export function CameraPromptSheet({
  onClose,
}: {
  onClose: (isAllowed: boolean) => void;
}): ReactElement {
  const actions = (
    <>
      <button onClick={() => onClose(false)}>Don’t allow</button>
      <button className="primary" onClick={() => onClose(true)}>
        Allow
      </button>
    </>
  );

  return (
    <Sheet title="Camera permission" actions={actions} onCancel={() => onClose(false)}>
      <p>Allow Platen to use the camera?</p>
    </Sheet>
  );
}

export function SettingsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const settings = useStore(devSettings);
  const actions = (
    <button className="primary" onClick={() => onClose()}>
      Back to Platen
    </button>
  );

  return (
    <Sheet title="System settings" actions={actions} onCancel={onClose}>
      {PERMISSION_LABELS.map(([key, label]) => (
        <label key={key} className="permission">
          {label}
          <input
            type="checkbox"
            checked={settings[key] === 'granted'}
            onChange={({ target }) =>
              devSettings.setState({ [key]: target.checked ? 'granted' : 'denied' })
            }
          />
        </label>
      ))}
    </Sheet>
  );
}
