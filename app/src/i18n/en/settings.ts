export const settings = {
  title: 'Settings',
  userId: 'User ID',
  domainId: 'Domain ID',
  registered: 'Registered',
  thisPhone: 'This phone',
  unsent: 'Unsent work',
  allSent: 'Everything is sent',
  waiting: '{{count}} waiting',
  clearCache: 'Clear cache',
  clearCacheHint: 'Frees space. Unsent work is kept.',
  clearCacheTitle: 'Clear the cache?',
  clearCacheMessage:
    'Lists and items are removed from this phone and fetched again when there is a connection. Unsent work, drafts and saved filters are kept.',
  cacheCleared: 'Cache cleared',
  unregister: 'Unregister',
  unregisterHint: 'Signs you out and erases what this app keeps.',
  unregisterTitle: 'Unregister this device?',
  unregisterMessage:
    'Everything that Pindocket keeps on this phone is erased. To use it again, you need a new code from your administrator.',
  unsentWarning_one: '{{count}} unsent item will be lost.',
  unsentWarning_other: '{{count}} unsent items will be lost.',
  version: 'Pindocket {{version}}',
} as const;
