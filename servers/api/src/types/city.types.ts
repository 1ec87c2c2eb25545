import type { Coordinates, EventCategoryId } from '@cityvane/shared';

export interface City extends Coordinates {
  key: string;
  name: string;
  countryCode: string;
  region: string | null;
  timezone: string;
  radiusKm: number;
}

export interface SourceEntry {
  source: string;
  format?: string;
  encoding?: string;
}

export interface EventSourceEntry extends SourceEntry {
  name: string;
  url?: string;
  category?: EventCategoryId;
  venue?: Coordinates & { name: string };
}

export interface ArticleSourceEntry extends SourceEntry {
  name: string;
  url: string;
  license?: string;
}

export interface NewsSourceEntry extends SourceEntry {
  name: string;
}
