import { lasting } from './lasting';

/** `felt` lists 'notificationSuccess', 'notificationWarning' and so on. */
export const haptics = lasting('haptics', () => ({ felt: [] }));

export const library = { trigger: type => haptics.felt.push(type) };
