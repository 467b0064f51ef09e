import { useRuntime } from '../runtime-context';
import type { Services } from './services';

export function useServices(): Services {
  return useRuntime().services;
}
