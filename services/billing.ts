import type { SyncResult, User } from '@/lib/api.gen';

import type { ServerConnection } from './serverConnection';

export interface Offer {
  /** Formatted by the store, with its currency. */
  price: string;
  period: 'month' | 'year';
}

export type BillingResult = 'success' | 'cancelled' | 'failed' | 'expired' | 'notFound';

type BillingStatus = Pick<User, 'tier' | 'premiumExpiresAt'>;

/** A result only reports. The tier itself changes on the server and arrives by sync. */
export interface Billing {
  /** Resolves to null when purchases are unavailable. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  status(): Promise<BillingStatus>;
}

/** Billing without a store: there is no offer, and Restore finds what the operator has granted. */
export function createServerBilling(server: ServerConnection): Billing {
  async function fetchStatus(): Promise<BillingStatus> {
    const { user } = (await server.http.get<SyncResult>('/sync')).data;
    return { tier: user.tier, premiumExpiresAt: user.premiumExpiresAt };
  }

  return {
    getOffer: () => Promise.resolve(null),
    purchase: () => Promise.resolve('failed'),
    status: fetchStatus,
    async restore() {
      const { tier, premiumExpiresAt } = await fetchStatus();
      if (tier === 'premium') return 'success';
      return premiumExpiresAt ? 'expired' : 'notFound';
    },
  };
}
