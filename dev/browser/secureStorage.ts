import type { SecureStorage } from '@/services/device/secureStorage';

const KEY_PREFIX = 'secure:';

export const browserSecureStorage: SecureStorage = {
  async getItem(key) {
    const value = localStorage.getItem(KEY_PREFIX + key);
    copyTokenToCookie(key, value);
    return value;
  },
  async setItem(key, value) {
    localStorage.setItem(KEY_PREFIX + key, value);
    copyTokenToCookie(key, value);
  },
  async removeItem(key) {
    localStorage.removeItem(KEY_PREFIX + key);
  },
};

/** A video element sends no headers, so the dev backend reads the token from this cookie. */
function copyTokenToCookie(key: string, value: string | null): void {
  if (key === 'session') {
    const token = value?.match(/"token":"([^"]+)"/)?.[1];
    document.cookie = token
      ? `safelight_token=${token}; SameSite=Strict`
      : 'safelight_token=; Max-Age=0';
  }
}
