import type { Pool } from 'pg';
import { listNearestForecastHours } from '../db/repositories/forecast.repository';
import type { WeatherProvider } from '../types/dependency.types';

const MAX_FORECAST_DISTANCE_M = 50_000;

/** Reads the forecasts that the operator's weather sources supplied. */
export function createStoredWeatherProvider(database: Pool): WeatherProvider {
  return {
    getForecast: point =>
      listNearestForecastHours(database, point, MAX_FORECAST_DISTANCE_M),
  };
}
