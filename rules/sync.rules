// Conditions shared by every collection that devices synchronize. A device never deletes a record:
// it replaces it with a deletion marker, which other devices then fetch.

function isRecordOwner() {
  return isUser(resource.data.userId);
}

// The token of a deleted account stays valid for up to an hour, and must not store anything again.
function isOwnSyncedDocument(data, documentId) {
  return isUser(data.userId)
    && data.id == documentId
    && data.syncedAt == request.time
    && exists(/databases/$(database)/documents/users/$(request.auth.uid));
}

// A derived ID starts with `<userId>_` and is predictable. Writing another user's would block
// their record, or reveal that it exists. A random ID has no underscore.
function isOwnRecordId(recordId) {
  return isId(recordId) && recordId.matches('[^_]+|' + request.auth.uid + '_.+');
}

// A write replaces only an older version. Repeating the stored version is a retry, and is allowed.
function isRecordWrite(recordId) {
  let data = request.resource.data;
  return isOwnSyncedDocument(data, recordId)
    && isOwnRecordId(recordId)
    && isTimestamp(data.updatedAt)
    && (resource == null
      || (isRecordOwner() && (data.updatedAt > resource.data.updatedAt || changesOnly(['syncedAt']))));
}

function listSyncFields() {
  return ['id', 'userId', 'updatedAt', 'syncedAt', 'deleted'];
}

function isDeletionMarker(data) {
  return data.deleted == true && hasFields(data, listSyncFields());
}

function hasRecordFields(data, fields) {
  return data.deleted == false && hasFields(data, listSyncFields().concat(fields));
}

function isLocalDate(value) {
  return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
}

match /clockProbes/{userId} {
  allow get: if isUser(userId);
  allow create, update: if isUser(userId)
    && hasFields(request.resource.data, ['id', 'userId', 'syncedAt'])
    && isOwnSyncedDocument(request.resource.data, userId);
}
