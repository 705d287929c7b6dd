import { useRef, useState, type ReactElement } from 'react';
import { formatViewport, VIEWPORTS } from '../../shared/viewports';
import type { DevControls } from '../devControls';
import { SelectField } from './fields';
import { BillingSection, CameraSection, DeviceSection, ShareSection } from './sections';

const APP_URL = './app.html';

/** The app in a frame of a device's size, with the dev controls beside it. */
export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [viewport, setViewport] = useState(VIEWPORTS.phone);
  const getAppWindow = (): Window => frameRef.current!.contentWindow!;
  const getControls = (): DevControls => getAppWindow().devControls;

  return (
    <>
      <main>
        <iframe ref={frameRef} title="Platen" src={APP_URL} {...viewport} />
      </main>
      <aside aria-label="Dev controls">
        <header>
          <h1>Dev controls</h1>
          <a href={APP_URL}>Open the app alone</a>
        </header>
        <SelectField
          label="Screen size"
          options={Object.values(VIEWPORTS)}
          value={viewport}
          formatOption={formatViewport}
          onChange={setViewport}
        />
        <BillingSection />
        <CameraSection getControls={getControls} />
        <ShareSection getControls={getControls} />
        <DeviceSection
          getControls={getControls}
          onRestart={() => getAppWindow().location.reload()}
        />
      </aside>
    </>
  );
}
