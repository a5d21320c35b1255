import { createSlice } from '@reduxjs/toolkit';
import { storedStateLoaded } from '../../store/lifecycleSlice';
import { signedOut } from '../auth/authSlice';

const INITIAL_STATE = { rows: [], latestRequestId: null, hasRefreshFailed: false };

const rankingSlice = createSlice({
  name: 'ranking',
  initialState: INITIAL_STATE,
  reducers: {
    rankingRequested: (state, { payload: requestId }) => {
      state.latestRequestId = requestId;
    },
    rankingSaved: (state, { payload: rows }) => {
      state.rows = rows;
      state.hasRefreshFailed = false;
    },
    rankingFailed: (state, { payload: requestId }) => {
      if (requestId === state.latestRequestId) {
        state.hasRefreshFailed = true;
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(storedStateLoaded, (state, { payload: { account, ranking } }) => {
        state.rows = account && ranking ? ranking : [];
      })
      .addCase(signedOut, () => INITIAL_STATE);
  },
  selectors: {
    selectRankingRows: (state) => state.rows,
    selectLatestRequestId: (state) => state.latestRequestId,
    selectHasRankingFailed: (state) => state.hasRefreshFailed,
  },
});

export const rankingReducer = rankingSlice.reducer;
export const { rankingRequested, rankingSaved, rankingFailed } = rankingSlice.actions;
export const { selectRankingRows, selectLatestRequestId, selectHasRankingFailed } =
  rankingSlice.selectors;
