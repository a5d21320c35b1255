/** Returns the `clock` service's current time as stored entries hold it: ISO 8601 in UTC. */
export const getIsoDateTime = (clock) => new Date(clock.getNow()).toISOString();
