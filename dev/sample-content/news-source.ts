import { HOUR_MS } from '@cityvane/shared';
import { generateRssFeed } from 'feedsmith';
import {
  createSampleUrl,
  readFixtureTable,
  type SampleCity,
} from './sample-city';

interface NewsRow {
  title: string;
  /** Hours before the start of today. */
  ageHours: string;
}

export function createNewsRss(city: SampleCity, startOfToday: Date): string {
  return generateRssFeed({
    title: `${city.name} Sample News`,
    description: 'Fictional headlines for development.',
    link: createSampleUrl(city, 'news'),
    items: readFixtureTable<NewsRow>(city, 'news.csv').map(row => ({
      title: row.title,
      link: createSampleUrl(city, row.title),
      pubDate: new Date(
        startOfToday.getTime() - Number(row.ageHours) * HOUR_MS,
      ),
    })),
  });
}
