import { createSlice } from '@reduxjs/toolkit';

const widgetSlice = createSlice({
  name: 'widget',
  initialState: { writtenTimelineJson: null },
  reducers: {
    timelineWritten: (state, { payload: timelineJson }) => {
      state.writtenTimelineJson = timelineJson;
    },
  },
  selectors: {
    selectWrittenTimelineJson: (state) => state.writtenTimelineJson,
  },
});

export const widgetReducer = widgetSlice.reducer;
export const { timelineWritten } = widgetSlice.actions;
export const { selectWrittenTimelineJson } = widgetSlice.selectors;
