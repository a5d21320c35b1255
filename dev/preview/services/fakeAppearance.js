export const fakeAppearance = {
  setColorScheme: (themeMode) => {
    document.documentElement.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
  },
};
