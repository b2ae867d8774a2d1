// The entry point of the browser preview. `?devtools=off` hides the dev buttons, for screenshots.
import '@fontsource-variable/inter/index.css';
import '../../global.css';
import './preview.css';

import { createRoot } from 'react-dom/client';

import { browserServices } from './browserServices';
import { App } from '../../src/app/App';
import { DevTools } from '../panel/DevTools';

const hasDevTools = new URLSearchParams(location.search).get('devtools') !== 'off';

createRoot(document.getElementById('root')!).render(
  <App services={browserServices}>{hasDevTools && <DevTools />}</App>,
);
