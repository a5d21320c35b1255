export const clock = {
  getNow: () => Date.now(),
};
