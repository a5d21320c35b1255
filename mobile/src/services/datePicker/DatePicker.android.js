import { toKstDate } from '@buzzerlog/common/kstDate';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPickerOptions } from './pickerOptions';

/** Shows the system date dialog while mounted. */
const DatePicker = ({ date, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const { t } = useTranslation();

  // Effect events keep a re-render from reopening the dialog, which would reset its selection.
  const handleValueChange = useEffectEvent((_event, value) =>
    onConfirm(toKstDate(value.getTime())),
  );
  const handleCancel = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ date, minimumDate, maximumDate }),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: handleValueChange,
      onDismiss: handleCancel,
      onError: handleCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

export default DatePicker;
