import '@fontsource-variable/inter';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { applyFontScale } from './applyFontScale';
import { createBrowserServices } from './createBrowserServices';
import { createDevControls } from './devControls';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) applyFontScale(Number(fontScale));

const services = await createBrowserServices();
window.devControls = createDevControls(services);
createRoot(document.getElementById('root')!).render(<App services={services} />);
