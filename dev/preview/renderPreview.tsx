import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '@/App';

import { createBrowserServices } from './browserServices';
import { ControlPanel } from './ControlPanel';
import { createUrlConditions } from './urlConditions';

export function renderPreview(): void {
  const conditions = createUrlConditions();
  const services = createBrowserServices(conditions);
  registerRootComponent(() => <App services={services} />);

  // The body is the phone's screen, so the controls are its sibling.
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  createRoot(panel).render(<ControlPanel conditions={conditions} fakes={services} />);
}
