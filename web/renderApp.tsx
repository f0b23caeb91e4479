import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/services';
import { loadEditorPage } from './editorPage';
import { installTooltips } from './tooltips';
import './styles.css';

export function renderApp(services: Services): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  installTooltips();
  if (!location.pathname.startsWith('/app/guest/')) {
    // Loaded ahead, so that a document still opens after the connection is lost.
    loadEditorPage().catch(console.error);
  }
  createRoot(container).render(<App services={services} />);
}
