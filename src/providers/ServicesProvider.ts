import {createContext} from 'react';
import type {AppServices} from '@services/AppServices';
import {useRequiredContext} from './useRequiredContext';

const ServicesContext = createContext<AppServices | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
