export const home = {
  tabs: { Home: 'Home', Inbox: 'Inbox', Scan: 'Scan', Settings: 'Settings' },
  unread: 'Inbox, {{count}} unread',
  morning: 'Good morning, {{name}}',
  afternoon: 'Good afternoon, {{name}}',
  evening: 'Good evening, {{name}}',
  services: 'Services',
  count: '{{preset}} in {{service}}: {{amount}}',
  tileCount: '{{amount}} {{preset}}',
  emptyTitle: 'No services yet',
  emptyMessage: 'Ask your administrator to assign services',
} as const;
