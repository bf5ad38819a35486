export function loadRecordCounts(repository) {
  return repository.countRecords();
}
