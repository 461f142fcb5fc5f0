// In a file of its own, so that Fast Refresh does not run the entry again when a route is added.
export const routes = require.context('../app', true, /\.tsx$/);
