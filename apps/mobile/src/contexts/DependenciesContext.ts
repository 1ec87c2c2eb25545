import { createContext } from 'react';
import type { AppDependencies } from '../types/dependency.types';
import { useRequiredContext } from './useRequiredContext';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext);
}
