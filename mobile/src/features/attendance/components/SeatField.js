import { SEAT_RULE } from '@buzzerlog/common/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FormTextField from '../../../components/FormTextField';
import Section from '../../../components/Section';
import { selectLatestSeat } from '../attendanceSelectors';

const SeatField = ({ control, arenaId }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'seat' });
  const latestSeat = useSelector((state) => selectLatestSeat(state, arenaId));

  return (
    <Section icon="seat" title={t('attendance.seat')}>
      {latestSeat && field.value === '' && (
        <ChipRow>
          <Chip
            role="button"
            label={t('attendance.latestSeat', { seat: latestSeat })}
            onPress={() => field.onChange(latestSeat)}
          />
        </ChipRow>
      )}
      <FormTextField
        control={control}
        name="seat"
        rule={SEAT_RULE}
        label={t('attendance.seat')}
        placeholder={t('attendance.seatPlaceholder')}
        autoCorrect={false}
      />
    </Section>
  );
};

export default SeatField;
