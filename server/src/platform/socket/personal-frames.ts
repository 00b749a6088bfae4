import type { ServerFrame } from '@social-commerce/domain/socket/frames';

import type { Viewer } from '../../access/viewer';
import { signInCache } from '../../accounts/sign-in-cache';
import { perServer, type Context } from '../context';

type LoadFrame = (viewer: Viewer) => Promise<ServerFrame | undefined>;

/** Sends frames that must first be read with the member's own access, in the order they were asked for. */
class PersonalFrames {
  private readonly latest = new Map<string, Promise<unknown>>();

  constructor(private readonly context: Context) {}

  /** Costs nothing when the member has no socket on this process. */
  send(userId: string, load: LoadFrame): Promise<void> | undefined {
    if (this.context.connections.of(userId).length === 0) return undefined;
    const sent = Promise.resolve(this.latest.get(userId)).then(() => this.deliver(userId, load));
    const settled: Promise<unknown> = Promise.allSettled([sent]).then(
      () => this.latest.get(userId) === settled && this.latest.delete(userId),
    );
    this.latest.set(userId, settled);
    return sent;
  }

  async drain(): Promise<void> {
    await Promise.all(this.latest.values());
  }

  private async deliver(userId: string, load: LoadFrame): Promise<void> {
    let frame: ServerFrame | undefined;
    for (const connection of this.context.connections.of(userId)) {
      const viewer = await signInCache(this.context).viewerOf(connection);
      if (viewer?.status !== 'active') continue;
      frame ??= await load(viewer);
      if (!frame) return;
      connection.send(frame);
    }
  }
}

export const personalFrames = perServer((context) => new PersonalFrames(context));
