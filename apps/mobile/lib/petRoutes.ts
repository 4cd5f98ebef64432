type Params = Record<string, string>;

const under = (petId: string, page: string, params: Params = {}) => ({
  pathname: `/pet/${petId}/${page}`,
  params,
});

/**
 * Editors take `recordId` to edit a record, and otherwise start a new one. Open these with
 * `router.navigate`: with `push`, a double tap leaves a stale editor beneath the one that is saved.
 */
export const petRoutes = {
  editor: (params: Params = {}) => ({ pathname: '/pet/edit', params }),
  profile: (petId: string) => `/pet/${petId}`,
  healthLog: (petId: string) => under(petId, 'health'),
  reminders: (petId: string) => under(petId, 'reminders'),
  growth: (petId: string) => under(petId, 'growth'),
  entryEditor: (petId: string, params?: Params) => under(petId, 'entry', params),
  reminderEditor: (petId: string, params?: Params) => under(petId, 'reminder', params),
  momentEditor: (petId: string, params?: Params) => under(petId, 'moment', params),
};
