import { replaceForecast } from '../db/repositories/forecast.repository';
import { parseForecast } from '../parsers/weather/forecast.parser';
import type { SourceImporter } from '../types/import.types';

export const importForecast: SourceImporter = async ({
  transaction,
  city,
  sourceId,
  readText,
}) => {
  const { point, hours, skippedRecords } = parseForecast(
    await readText(),
    city,
  );
  await replaceForecast(transaction, sourceId, point, hours);
  return { importedCount: hours.length, skippedRecords };
};
