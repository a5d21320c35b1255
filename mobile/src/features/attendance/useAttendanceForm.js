import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { getPhotoFilePath } from '../../storage/photoRepository';
import { useServices } from '../../store/ServicesContext';
import { selectFixturesById } from '../fixture/fixtureSelectors';
import { selectMyTeamId } from '../settings/settingsSlice';
import { attendanceFormSchema, buildFormValues, toAttendanceDetails } from './attendanceForm';
import { selectAttendancesByFixtureId, selectTicket } from './attendanceSelectors';
import { saveAttendance } from './attendanceThunks';

const selectFormSource = (state, fixtureId) => {
  const ticket = selectTicket(state, selectAttendancesByFixtureId(state).get(fixtureId)?.id);
  return {
    ticket,
    fixture: ticket?.fixture ?? selectFixturesById(state).get(fixtureId),
    myTeamId: selectMyTeamId(state),
  };
};

/** The form for the record of `fixtureId`, which it edits if it exists and creates otherwise. */
export const useAttendanceForm = (fixtureId) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { fileSystem } = useServices();
  // Read once, so that neither a refresh nor the save itself changes the open form.
  const [source] = useState(() => selectFormSource(store.getState(), fixtureId));
  const [savedAttendanceId, setSavedAttendanceId] = useState(null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: yupResolver(attendanceFormSchema),
    defaultValues: buildFormValues({
      ...source,
      photoFilePath: getPhotoFilePath(fileSystem, source.ticket?.photoPath ?? null),
    }),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;

  const handleSave = handleSubmit(async (values) => {
    setHasWriteFailed(false);
    try {
      setSavedAttendanceId(
        await dispatch(saveAttendance(source.fixture, toAttendanceDetails(values))),
      );
    } catch {
      setHasWriteFailed(true);
    }
  });

  return {
    control,
    fixture: source.fixture,
    isEditing: source.ticket !== undefined,
    isSubmitting,
    hasUnsavedChanges: isDirty && savedAttendanceId === null,
    hasInvalidFields: isSubmitted && Object.keys(errors).length > 0,
    hasWriteFailed,
    savedAttendanceId,
    handleSave,
  };
};
