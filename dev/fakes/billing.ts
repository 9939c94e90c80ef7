import { type Billing, type BillingResult, createServerBilling } from '@/services/billing';
import type { ServerConnection } from '@/services/serverConnection';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

/** A store whose every purchase ends as `chooseResult` says. It sets the tier through the dev server. */
export function createFakeBilling(
  server: ServerConnection,
  chooseResult: () => Promise<BillingResult>,
): Billing {
  return {
    ...createServerBilling(server),
    getOffer: () => Promise.resolve({ price: '$14.99', period: 'year' }),
    async purchase() {
      const result = await chooseResult();
      if (result === 'success') {
        await server.http.put('/dev/premium', { expiresAt: addYears(Date.now(), 1) });
      }
      if (result === 'expired') {
        await server.http.put('/dev/premium', { expiresAt: subDays(Date.now(), 1) });
      }
      return result;
    },
  };
}
