import type { SignInBrowser } from '@/services/device/signInBrowser';

const CLOSE_CHECK_INTERVAL_MS = 200;

export function createPopupBrowser(): SignInBrowser {
  let popup: Window | null = null;

  return {
    open: url =>
      new Promise(resolve => {
        popup = window.open(url, '_blank', 'popup,width=420,height=640');
        // A cross-origin window has no close event.
        const timer = setInterval(() => {
          if (!popup || popup.closed) {
            clearInterval(timer);
            resolve();
          }
        }, CLOSE_CHECK_INTERVAL_MS);
      }),
    close: () => popup?.close(),
  };
}
