import type {Services} from '@/services/Services';

export async function loadSampleData(services: Services): Promise<void> {
  void services;
}
