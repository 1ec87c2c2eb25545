import type { WeatherCondition } from '../schemas/weather.schema';

export function isWetCondition(condition: WeatherCondition): boolean {
  return condition === 'rain' || condition === 'snow' || condition === 'storm';
}
