import '@fontsource-variable/inter';
import './phone.css';
import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createBrowserServices } from './createBrowserServices';
import { createDevControls } from './devControls';

const services = await createBrowserServices();
window.devControls = createDevControls(services);
createRoot(document.getElementById('root')!).render(<App services={services} />);
