import type { VideoPlayer, VideoView } from 'expo-video';

/**
 * A browser rejects `play()` before the page's first tap, or when a pause interrupts it, and expo-video leaves
 * that unhandled. The video then simply stays paused, under its play button.
 */
export function startPlaying(_player: VideoPlayer, view: VideoView | null): void {
  (view?.nativeRef.current as HTMLVideoElement | undefined)?.play().catch(() => undefined);
}
