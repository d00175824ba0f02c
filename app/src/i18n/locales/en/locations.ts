export const locations = {
  northIsUp: 'North ↑',
};
