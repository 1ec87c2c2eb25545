import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createControlClient } from '../controls/control-client';

export const API_BASE_URL: string = import.meta.env.API_BASE_URL;

export const controlClient = createControlClient(API_BASE_URL);

export function renderPage(content: ReactElement): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(container).render(content);
}
