export const createFakeClock = (initialDateTime) => {
  let now = Date.parse(initialDateTime);
  return {
    getNow: () => now,
    setNow: (dateTime) => {
      now = Date.parse(dateTime);
    },
  };
};
