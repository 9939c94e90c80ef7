import type {
  NotificationPermission,
  PushGateway,
  PushHandler,
  PushMessage,
} from '@/services/pushGateway';

interface FakePushGatewayOptions extends Pick<PushGateway, 'getToken' | 'register'> {
  permission: NotificationPermission;
  onPermissionChange?: (permission: NotificationPermission) => void;
}

/** Records registrations and messages, and lets its owner fire and tap notifications. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens: string[] = [];
  readonly receivedMessages: PushMessage[] = [];

  private permission: NotificationPermission;
  private launchMessage?: PushMessage;
  private readonly receiveHandlers = new Set<PushHandler>();
  private readonly openHandlers = new Set<PushHandler>();

  constructor(private readonly options: FakePushGatewayOptions) {
    this.permission = options.permission;
  }

  getPermission() {
    return Promise.resolve(this.permission);
  }

  /** Grants the permission unless it was denied before. */
  requestPermission() {
    if (this.permission === 'undetermined') this.setPermission('granted');
    return this.getPermission();
  }

  getToken() {
    return this.options.getToken();
  }

  async register(token: string) {
    await this.options.register(token);
    this.registeredTokens.push(token);
  }

  onReceive(handler: PushHandler) {
    this.receiveHandlers.add(handler);
    return () => void this.receiveHandlers.delete(handler);
  }

  onOpen(handler: PushHandler) {
    this.openHandlers.add(handler);
    if (this.launchMessage) handler(this.launchMessage);
    this.launchMessage = undefined;
    return () => void this.openHandlers.delete(handler);
  }

  setPermission(permission: NotificationPermission) {
    this.permission = permission;
    this.options.onPermissionChange?.(permission);
  }

  receiveMessage(message: PushMessage) {
    this.receivedMessages.push(message);
    this.receiveHandlers.forEach((handler) => handler(message));
  }

  /** Before the app listens, this is the tap that launches it. */
  openMessage(message: PushMessage) {
    if (this.openHandlers.size === 0) this.launchMessage = message;
    this.openHandlers.forEach((handler) => handler(message));
  }
}
