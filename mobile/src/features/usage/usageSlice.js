import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';

const usageSlice = createSlice({
  name: 'usage',
  initialState: { installId: null, reportedDay: null },
  reducers: { usageSaved: (state, { payload: usage }) => usage },
  extraReducers: (builder) => {
    builder.addCase(storedStateLoaded, (state, { payload }) => payload.usage ?? state);
  },
  selectors: { selectUsage: (state) => state },
});

export const usageReducer = usageSlice.reducer;
export const { usageSaved } = usageSlice.actions;
export const { selectUsage } = usageSlice.selectors;
