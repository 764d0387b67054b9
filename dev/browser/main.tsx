import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserPlatform } from './platform';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App platform={createBrowserPlatform()} />,
);
