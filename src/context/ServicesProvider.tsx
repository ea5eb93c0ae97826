import {createContext, type PropsWithChildren, useContext} from 'react';

import type {AppServices} from '../services/AppServices';

interface ServicesProviderProps extends PropsWithChildren {
  services: AppServices;
}

const ServicesContext = createContext<AppServices | null>(null);

export const ServicesProvider = ({
  services,
  children,
}: ServicesProviderProps) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export const useServices = (): AppServices => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor.');
  }
  return services;
};
