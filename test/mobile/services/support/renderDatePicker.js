import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../../../mobile/src/i18n/createI18n';
import { ThemeContext } from '../../../../mobile/src/theme/ThemeContext';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const DARK_THEME = { colors: { accentText: '#FFCC00' }, isDark: true };

/** Renders `DatePicker` open on 2027-01-08, and returns its props. */
export const renderDatePicker = (DatePicker, { language = 'en' } = {}) => {
  const i18n = createI18n(language);
  const props = {
    date: '2027-01-08',
    minimumDate: '2011-10-13',
    maximumDate: '2027-04-11',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  const Providers = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <ThemeContext value={DARK_THEME}>{children}</ThemeContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );

  render(<DatePicker {...props} />, { wrapper: Providers });
  return props;
};
