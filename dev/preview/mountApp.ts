import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

export const mountApp = (app: ReactElement): void =>
  createRoot(document.getElementById('phone')!).render(app);
