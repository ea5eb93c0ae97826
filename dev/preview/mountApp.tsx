import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import type {AppServices} from '../../src/services/AppServices';

export const mountApp = (services: AppServices): void => {
  createRoot(document.getElementById('phone')!).render(
    <App services={services} />,
  );
};
