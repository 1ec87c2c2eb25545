import type { Pool } from 'pg';
import { listNearestForecastHours } from '../db/repositories/forecast.repository';
import type { WeatherProvider } from '../types/dependency.types';
import { MAX_FORECAST_DISTANCE_M } from '../utils/forecast.utils';

/** Reads the forecasts that the operator's weather sources supplied. */
export function createStoredWeatherProvider(database: Pool): WeatherProvider {
  return {
    getForecast: point =>
      listNearestForecastHours(database, point, MAX_FORECAST_DISTANCE_M),
  };
}
