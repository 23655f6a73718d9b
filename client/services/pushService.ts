export interface Notice {
  id: string;
  title: string;
  body: string;
  dealId: string;
}

export interface PushService {
  /** Asks for permission, and tells whether notices can be shown. */
  register(): Promise<boolean>;
  /** Calls back when the user opens a notice. Returns a function that stops listening. */
  onMessage(callback: (dealId: string) => void): () => void;
  unregister(): Promise<void>;
}

/** The shipped implementation has no vendor: the app raises each notice itself. */
export interface LocalPushService extends PushService {
  raise(notice: Notice): Promise<void>;
  /** Replaces everything that was scheduled before. */
  schedule(notices: (Notice & { at: number })[]): Promise<void>;
}
