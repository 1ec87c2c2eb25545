import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import cases from '../fixtures/opening-hours.json';
import { getOpeningState, getOpenNow } from '../helpers/opening-state';

describe.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'in a process with the timezone %s',
  processTimezone => {
    beforeAll(() => {
      vi.stubEnv('TZ', processTimezone);
    });
    afterAll(() => {
      vi.unstubAllEnvs();
    });

    test('the process timezone is in effect', () => {
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
        processTimezone,
      );
    });

    test.each(cases)(
      '$id: $openingHours gives $expectedOpenNow at $localTime',
      ({ referenceTime, expectedOpenNow, ...definition }) => {
        const openNow = getOpenNow(
          { ...definition, region: null },
          new Date(referenceTime),
        );

        expect(openNow).toBe(expectedOpenNow);
      },
    );

    test.each([
      ['2027-05-05T12:00', 'open'],
      ['2027-05-12T12:00', 'closed'],
    ])('in even ISO weeks only, %s is %s', (localTime, expectedState) => {
      expect(getOpeningState('week 02-52/2 We 10:00-14:00', localTime)).toBe(
        expectedState,
      );
    });
  },
);
