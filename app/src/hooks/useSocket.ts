import type { FrameOf, ServerFrame } from '@social-commerce/domain/socket/frames';
import { useEffect, useEffectEvent } from 'react';

import { socket } from '@/realtime/socket';

/** Hears every frame of one type while the component is mounted. */
export function useFrame<Type extends ServerFrame['type']>(
  type: Type,
  listener: (frame: FrameOf<Type>) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => socket.onFrame(type, (frame) => hear(frame)), [type]);
}

/** Runs now if the socket is ready, after each reconnect or resync, and when `subject` changes. */
export function useSocketReady(listener: () => void, subject?: string): void {
  const run = useEffectEvent(listener);
  useEffect(() => socket.onReady(() => run()), [subject]);
}
