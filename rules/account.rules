function isProfile(data, userId) {
  return hasFields(data, ['id', 'displayName', 'searchName', 'avatarUrl', 'units', 'locale', 'createdAt'])
    && data.id == userId
    && isText(data.displayName, 1, 60)
    && isText(data.searchName, 0, 120)
    && data.units in ['metric', 'imperial']
    && data.locale in ['en', 'es']
    && isTimestamp(data.createdAt);
}

// A switch that was never changed is absent.
function isPreferences(data, userId) {
  return data.keys().hasOnly(['id', 'bookingReminders', 'restTimerAlerts', 'noticeAlerts', 'noticeEmails'])
    && data.id == userId
    && data.get('bookingReminders', true) is bool
    && data.get('restTimerAlerts', true) is bool
    && data.get('noticeAlerts', true) is bool
    && data.get('noticeEmails', true) is bool;
}

// A deleted account's token stays valid for up to an hour. Every other write needs the profile.
function isDeletedAccount() {
  let tombstoneId = hashing.sha256(request.auth.uid).toHexString().lower();
  return exists(/databases/$(database)/documents/deletedAccounts/$(tombstoneId));
}

match /users/{userId} {
  allow read: if isSignedIn();
  // Only the server sets avatarUrl, together with the image.
  allow create: if isUser(userId)
    && isProfile(request.resource.data, userId)
    && request.resource.data.avatarUrl == null
    && !isDeletedAccount();
  allow update: if isUser(userId)
    && isProfile(request.resource.data, userId)
    && changesOnly(['displayName', 'searchName', 'units', 'locale']);
}

match /preferences/{userId} {
  allow get: if isUser(userId);
  allow create, update: if isUser(userId)
    && isPreferences(request.resource.data, userId)
    && !isDeletedAccount();
}
