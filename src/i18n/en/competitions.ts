export const competitions = {
  tabsLabel: 'Competition sections',
  tabs: {
    'start-list': 'Start list',
    panels: 'Apparatus & panels',
    access: 'Access',
    progress: 'Progress',
    results: 'Results',
    export: 'Export',
  },
};
