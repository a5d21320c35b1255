import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import TeamPicker from '../../fixture/components/TeamPicker';

const CheeredTeamField = ({ control, fixture }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'cheeredTeamId' });
  return (
    <Section icon="bullhorn" title={t('attendance.cheeredTeam')}>
      <TeamPicker
        teams={[fixture.homeTeam, fixture.awayTeam]}
        selectedTeamId={field.value}
        onSelect={field.onChange}
      />
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="error">
          {t('attendance.cheeredTeamRequired')}
        </AppText>
      )}
    </Section>
  );
};

export default CheeredTeamField;
