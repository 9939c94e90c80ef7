import fc from 'fast-check';

export const PROPERTY_SEED = 20270108;

/** The extreme offsets, a 45-minute offset, and zones whose clocks change at midnight or by 30 minutes. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const calendarDateArbitrary = fc
  .integer({ min: 0, max: 20 * 365 })
  .map((dayCount) => new Date(Date.UTC(2020, 0, 1 + dayCount)).toISOString().slice(0, 10));
