import { createSlice, freeze } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { indexBy } from '../../utils/collections';

// Immer does not traverse a frozen value, which saves a quarter of the start-up time.
const indexAttendances = (attendances) =>
  indexBy(
    attendances.map((attendance) => freeze(attendance)),
    'id',
  );

const attendanceSlice = createSlice({
  name: 'attendance',
  initialState: { attendancesById: {}, tagsByKind: { companion: {}, food: {} } },
  reducers: {
    changesSaved: (state, { payload: { attendances, companions, foods } }) => {
      Object.assign(state.attendancesById, indexAttendances(attendances));
      Object.assign(state.tagsByKind.companion, indexBy(companions, 'id'));
      Object.assign(state.tagsByKind.food, indexBy(foods, 'id'));
    },
    tagDeleted: (state, { payload: { kind, tagId, attendances } }) => {
      Object.assign(state.attendancesById, indexAttendances(attendances));
      delete state.tagsByKind[kind][tagId];
    },
    attendanceDeleted: (state, { payload: attendanceId }) => {
      delete state.attendancesById[attendanceId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(
      storedStateLoaded,
      (state, { payload: { attendances, companions, foods } }) => ({
        attendancesById: indexAttendances(attendances),
        tagsByKind: { companion: indexBy(companions, 'id'), food: indexBy(foods, 'id') },
      }),
    );
  },
  selectors: {
    selectAttendancesById: (state) => state.attendancesById,
    selectAttendance: (state, attendanceId) => state.attendancesById[attendanceId],
    selectTagsByKind: (state) => state.tagsByKind,
  },
});

export const attendanceReducer = attendanceSlice.reducer;
export const { changesSaved, tagDeleted, attendanceDeleted } = attendanceSlice.actions;
export const { selectAttendancesById, selectAttendance, selectTagsByKind } =
  attendanceSlice.selectors;
