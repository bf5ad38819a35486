/**
 * Goes back to the screen below the first one whose `id` param is that of one of deletedRecords, so
 * that going back never reaches a deleted record. The current screen must be such a screen.
 */
export function popDeletedRoutes(navigation, deletedRecords) {
  const deletedIds = new Set(deletedRecords.map(({ id }) => id));
  const { routes } = navigation.getState();
  const firstIndex = routes.findIndex(({ params }) => deletedIds.has(params?.id));
  navigation.pop(routes.length - firstIndex);
}
