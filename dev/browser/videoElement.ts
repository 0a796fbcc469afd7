/**
 * A browser rejects `play()` when `pause()` follows before playback has started, and expo-video
 * leaves that promise unhandled. On a phone the same sequence is no error.
 */
export function ignoreInterruptedPlayback(): void {
  const { play } = HTMLMediaElement.prototype;

  HTMLMediaElement.prototype.play = function playUnlessInterrupted() {
    return play.call(this).catch((error: DOMException) => {
      if (error.name !== 'AbortError') {
        throw error;
      }
    });
  };
}
