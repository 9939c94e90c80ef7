import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type { AccountExport, Session } from '@/lib/api.gen';

import { buildFollow, getLocalTime, type SampleFollow } from './sampleCatalog';

export interface MemberOptions {
  isPremium?: boolean;
  follows?: SampleFollow[];
}

export function createUniqueEmail() {
  return `sam.${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the dev server directly, whatever the browser's network does. */
export class ServerApi {
  constructor(
    private readonly request: APIRequestContext,
    readonly url: string,
  ) {}

  sendRequest(method: string, path: string, data?: unknown, sessionToken?: string) {
    const headers = sessionToken ? { Authorization: `Bearer ${sessionToken}` } : undefined;
    return this.request.fetch(this.url + path, { method, data, headers, failOnStatusCode: true });
  }

  async readEmailCode(email: string): Promise<string> {
    const path = `/dev/email-code?${new URLSearchParams({ email })}`;
    return (await (await this.sendRequest('GET', path)).json()).code;
  }

  async signIn(email: string) {
    await this.sendRequest('POST', '/auth/email/code', { email });
    const code = await this.readEmailCode(email);
    const response = await this.sendRequest('POST', '/auth/email/session', { email, code });
    return new Member(this, email, await response.json());
  }

  async createMember({ isPremium, follows = [] }: MemberOptions = {}) {
    const member = await this.signIn(createUniqueEmail());
    if (isPremium) await member.setPremiumExpiry(getLocalTime(365));
    for (const follow of follows) await member.saveFollow(follow);
    return member;
  }

  /** Resolves to the number of notifications sent, to all users. */
  async runNotificationPass(at: Date): Promise<number> {
    const response = await this.sendRequest('POST', '/dev/notification-pass', { at });
    return (await response.json()).sentCount;
  }
}

/** One session of an account. */
export class Member {
  constructor(
    private readonly api: ServerApi,
    readonly email: string,
    readonly session: Session,
  ) {}

  sendRequest(method: string, path: string, data?: unknown) {
    return this.api.sendRequest(method, path, data, this.session.token);
  }

  async saveFollow(follow: SampleFollow) {
    await this.sendRequest('POST', '/follows', buildFollow(follow));
  }

  async setPremiumExpiry(expiresAt: Date) {
    await this.sendRequest('PUT', '/dev/premium', { expiresAt });
  }

  async exportAccount(): Promise<AccountExport> {
    return (await this.sendRequest('GET', '/account/export')).json();
  }

  async getPreferences() {
    return (await this.exportAccount()).preferences;
  }

  async listFollows() {
    return (await this.exportAccount()).follows.filter((follow) => !follow.deletedAt);
  }

  /** In alphabetical order. */
  async listFollowedTitles() {
    return (await this.listFollows()).map((follow) => follow.title).sort();
  }

  async hasRemotePush(): Promise<boolean> {
    return (await (await this.sendRequest('GET', '/sync')).json()).isRemotePushActive;
  }
}
