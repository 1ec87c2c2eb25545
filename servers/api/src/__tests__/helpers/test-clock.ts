/** Wednesday, 12:00 in Vienna. */
export const TEST_TIME = '2027-02-03T11:00:00.000Z';

export function createTestClock(initialTime = TEST_TIME) {
  let currentTime = initialTime;
  return {
    getCurrentTime: () => new Date(currentTime),
    setCurrentTime: time => {
      currentTime = time;
    },
  };
}
