import type { ClientFrame, FrameOf } from '@social-commerce/domain/socket/frames';

import type { Viewer } from '../access/viewer';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { Connection } from './socket/connections';

export type FrameHandlers = {
  [Type in ClientFrame['type']]?: (
    frame: FrameOf<Type>,
    connection: Connection,
    viewer: Viewer,
  ) => void | Promise<void>;
};

/** What one part of the product adds to the server. */
export interface Feature {
  routes?: Route[];
  frames?: FrameHandlers;
  jobs?: Job[];
  /** Called at shutdown, after the last request and while the database is still open. */
  stop?(): void | Promise<void>;
}
