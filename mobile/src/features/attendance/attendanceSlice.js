import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { indexBy } from '../../utils/collections';

const attendanceSlice = createSlice({
  name: 'attendance',
  initialState: { attendancesById: {}, tagsByKind: { companion: {}, food: {} } },
  reducers: {
    changesSaved: (state, { payload: { attendances, companions, foods } }) => {
      Object.assign(state.attendancesById, indexBy(attendances, 'id'));
      Object.assign(state.tagsByKind.companion, indexBy(companions, 'id'));
      Object.assign(state.tagsByKind.food, indexBy(foods, 'id'));
    },
    tagDeleted: (state, { payload: { kind, tagId } }) => {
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
        attendancesById: indexBy(attendances, 'id'),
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
