import type {Weather} from '@/models/WeatherReport';

export interface WeatherSource {
  getReport(lat: number, lon: number): Promise<Weather | null>;
}
