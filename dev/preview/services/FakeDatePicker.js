import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../mobile/src/components/Button';
import Sheet from '../../../mobile/src/components/Sheet';
import { fonts, radii, sizes, spacing } from '../../../mobile/src/theme/theme';
import { useTheme } from '../../../mobile/src/theme/ThemeContext';

/** The browser's date input in the app's sheet. */
const FakeDatePicker = ({ date, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formRef = useRef(null);

  // The browser submits the form only with a complete date within `min` and `max`.
  const handleSubmit = (event) => {
    event.preventDefault();
    onConfirm(event.target.elements.date.value);
  };

  return (
    <Sheet
      title={t('fixture.chooseDate')}
      footer={<Button label={t('common.done')} onPress={() => formRef.current.requestSubmit()} />}
      onClose={onCancel}
    >
      <form ref={formRef} onSubmit={handleSubmit}>
        <input
          required
          type="date"
          name="date"
          aria-label={t('fixture.chooseDate')}
          defaultValue={date}
          min={minimumDate}
          max={maximumDate}
          style={createInputStyle(colors)}
        />
      </form>
    </Sheet>
  );
};

const createInputStyle = (colors) => ({
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  paddingInline: spacing.gutter,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.button,
  backgroundColor: colors.inset,
  color: colors.text,
  fontFamily: fonts.bold,
  fontSize: 17,
});

export default FakeDatePicker;
