import type {RouteParams} from './routeParams';

/**
 * The stack while Display Mode is open. With Home below it, Android's Back button
 * is a navigation action that the display can refuse, not an exit from the app.
 */
export const DISPLAY_NAVIGATION_STATE: {routes: {name: keyof RouteParams}[]} = {
  routes: [{name: 'Home'}, {name: 'Display'}],
};
