export const TABS = {
  find: { icon: 'search', rootViewName: 'home' },
  favorites: { icon: 'star', rootViewName: 'favorites' },
  settings: { icon: 'settings', rootViewName: 'settings' },
};
