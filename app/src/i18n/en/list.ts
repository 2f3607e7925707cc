export const list = {
  search: 'Search {{service}}',
  new: 'New',
  noResults: 'No results',
  noResultsHint: 'Try other words, or fewer filters.',
  showAll: 'Clear search and filters',
  empty: 'Nothing here yet',
  emptyHint: 'Items appear here as soon as there are any for you.',
  emptyCreateHint: 'Tap New to add the first one.',
  noneHeld: 'Nothing on this phone',
  noneHeldHint: 'This list loads as soon as you are back online.',
  goneTitle: 'Service unavailable',
  goneMessage: 'It was removed, or is no longer assigned to you.',
} as const;
