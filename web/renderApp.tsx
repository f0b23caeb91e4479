import { createRoot } from 'react-dom/client';
import { App } from '../App';
import iconUrl from '../assets/app-icon.svg';
import type { Services } from '../src/services/services';
import './styles.css';

export function renderApp(services: Services): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  createRoot(container).render(
    <>
      <link rel="icon" href={iconUrl} />
      <App services={services} />
    </>,
  );
}
