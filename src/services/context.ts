import { createContext, useContext, type Context } from 'react';

import type { Services } from './index';

export const ServicesContext = createContext<Services | null>(null);

export const useRequiredContext = <Value>(context: Context<Value | null>) => {
  const value = useContext(context);
  if (value === null)
    throw new Error('context has no provider above this component');
  return value;
};

export const useServices = () => useRequiredContext(ServicesContext);
