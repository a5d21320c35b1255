import { MEMO_RULE } from '@buzzerlog/common/text';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import DiscardGuard from '../../../components/DiscardGuard';
import FormTextField from '../../../components/FormTextField';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import StackHeader from '../../../components/StackHeader';
import FixtureCard from '../../fixture/components/FixtureCard';
import CheeredTeamField from '../components/CheeredTeamField';
import PhotoField from '../components/PhotoField';
import SeatField from '../components/SeatField';
import TagField from '../components/TagField';
import { useAttendanceForm } from '../useAttendanceForm';

const AttendanceFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const form = useAttendanceForm(route.params.fixtureId);
  const { control, fixture, isEditing, savedAttendanceId } = form;

  // An effect, so that DiscardGuard has rendered without unsaved changes before the screen closes.
  useEffect(() => {
    if (savedAttendanceId === null) {
      return;
    }
    if (isEditing) {
      navigation.goBack();
    } else {
      const [tabsRoute] = navigation.getState().routes;
      const ticketRoute = {
        name: 'TicketDetail',
        params: { attendanceId: savedAttendanceId, isNew: true },
      };
      navigation.reset({ index: 1, routes: [tabsRoute, ticketRoute] });
    }
  }, [isEditing, navigation, savedAttendanceId]);

  const footer = (
    <>
      {form.hasInvalidFields && <Banner message={t('attendance.formInvalid')} />}
      {form.hasWriteFailed && <Banner message={t('storage.writeFailed')} />}
      <Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.handleSave} />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t(isEditing ? 'attendance.editGame' : 'attendance.addGame')} />
      <ScrollContent>
        <FixtureCard fixture={fixture} />
        <CheeredTeamField control={control} fixture={fixture} />
        <TagField control={control} kind="companion" />
        <TagField control={control} kind="food" />
        <SeatField control={control} arenaId={fixture.arenaId} />
        <PhotoField control={control} />
        <Section icon="note-text" title={t('attendance.memo')}>
          <FormTextField
            multiline
            control={control}
            name="memo"
            rule={MEMO_RULE}
            label={t('attendance.memo')}
            placeholder={t('attendance.memoPlaceholder')}
          />
        </Section>
      </ScrollContent>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
};

export default AttendanceFormScreen;
