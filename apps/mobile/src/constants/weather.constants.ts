import type { WeatherCondition } from '@cityvane/shared';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faCloudBolt } from '@fortawesome/free-solid-svg-icons/faCloudBolt';
import { faCloudMoon } from '@fortawesome/free-solid-svg-icons/faCloudMoon';
import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import type { IconDefinition } from '../components/Icon';
import type { Tone } from './theme.constants';

type ConditionStyles = Record<
  WeatherCondition,
  { icon: IconDefinition; tone: Tone }
>;

const DAY_STYLES: ConditionStyles = {
  clear: { icon: faSun, tone: 'warning' },
  cloud: { icon: faCloud, tone: 'accent' },
  rain: { icon: faCloudRain, tone: 'accent' },
  snow: { icon: faSnowflake, tone: 'accent' },
  storm: { icon: faCloudBolt, tone: 'premium' },
};

const NIGHT_STYLES: ConditionStyles = {
  ...DAY_STYLES,
  clear: { icon: faMoon, tone: 'premium' },
  cloud: { icon: faCloudMoon, tone: 'premium' },
};

export const WEATHER_STYLES = { day: DAY_STYLES, night: NIGHT_STYLES };
