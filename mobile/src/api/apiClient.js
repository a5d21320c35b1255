import { HTTP_STATUS_BY_ERROR_CODE } from '@buzzerlog/common/errorCodes';
import axios from 'axios';
import { ApiError, NETWORK_ERROR } from './ApiError';
import { createAuthApi } from './authApi';
import { createFixtureApi } from './fixtureApi';
import { createInviteApi } from './inviteApi';
import { createLiveApi } from './liveApi';
import { createRankingApi } from './rankingApi';
import { createUsageApi } from './usageApi';

const REQUEST_TIMEOUT_MS = 8000;

// Only the backend's own error body counts as a refusal. A captive portal can also answer 401.
const readErrorCode = (response) => {
  const code = response?.data?.error?.code;
  return response && HTTP_STATUS_BY_ERROR_CODE[code] === response.status ? code : NETWORK_ERROR;
};

export const createApiClient = ({ apiUrl }) => {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // React Native sends cookies by default, and a proxy's cookie would link usage to an account.
    withCredentials: false,
  });
  httpClient.interceptors.response.use(undefined, (error) => {
    throw new ApiError(readErrorCode(error.response), error.message);
  });
  return {
    ...createAuthApi(httpClient),
    ...createFixtureApi(httpClient),
    ...createInviteApi(httpClient),
    ...createLiveApi(httpClient),
    ...createRankingApi(httpClient),
    ...createUsageApi(httpClient),
  };
};
