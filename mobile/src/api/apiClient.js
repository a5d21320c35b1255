import axios from 'axios';
import { ApiError, NETWORK_ERROR } from './ApiError';
import { createFixtureApi } from './fixtureApi';

const REQUEST_TIMEOUT_MS = 8000;

export const createApiClient = ({ apiUrl }) => {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.response.use(undefined, (error) => {
    throw new ApiError(error.response?.data?.error?.code ?? NETWORK_ERROR, error.message);
  });
  return createFixtureApi(httpClient);
};
