/** A Wednesday: 12:00 in Vienna, 11:00 in Lisbon and 20:00 in Melbourne. */
export const TEST_TIME = '2027-05-12T12:00:00+02:00';
