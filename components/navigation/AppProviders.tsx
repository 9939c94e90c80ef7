import type { Store } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';

import { PaletteProvider } from './PaletteProvider';

interface AppProvidersProps {
  services: AppServices;
  store: Store;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PaletteProvider>{children}</PaletteProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
